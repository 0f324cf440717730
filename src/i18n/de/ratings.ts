import type { Messages } from '../en';

export const ratings: Messages['ratings'] = {
    controlLabel: 'Deine Bewertung',
    starCount: { one: '1 Stern', other: '%{count} Sterne' },
    unratedHint: 'Wie viele Sterne gibst du?',
    ratedHint: 'Änderbar bis %{time}',
    offlineHint: 'Bewerten geht, sobald du online bist',
    ownPhotoHint: 'Deinen Schnitt siehst du nach dem Event',
    lockedHint: 'Die Bewertung ist beendet',
    lockedRatedHint: {
        one: 'Bewertung beendet · von dir 1 Stern',
        other: 'Bewertung beendet · von dir %{count} Sterne',
    },
    noRatings: 'Noch keine Bewertung',
    notRated: 'Keine Bewertung',
    averageLabel: 'Im Schnitt %{average} Sterne',
    notSaved: 'Deine Bewertung wurde nicht gespeichert. %{reason}',
    ratePhotos: 'Fotos bewerten',
    waitingCount: { one: '1 wartet auf deine Sterne', other: '%{count} warten auf deine Sterne' },
    rateCount: { one: '1 Foto bewerten', other: '%{count} Fotos bewerten' },
    queue: {
        progress: 'Fortschritt beim Bewerten',
        skip: 'Überspringen',
        finishedTitle: 'Alles bewertet!',
        finishedDescription: 'Du bist auf dem neuesten Stand. Neue Fotos findest du unter „Fotos bewerten“.',
        skippedTitle: 'Das waren alle',
        skippedDescription: {
            one: 'Du hast 1 Foto übersprungen. Du kannst es noch bewerten.',
            other: 'Du hast %{count} Fotos übersprungen. Du kannst sie noch bewerten.',
        },
        ratedCount: { one: '1 Foto bewertet', other: '%{count} Fotos bewertet' },
        rateSkipped: 'Übersprungene bewerten',
        endedTitle: 'Die Zeit ist um!',
        endedDescription: 'Das Event ist vorbei und die Sterne sind gezählt.',
        showWinners: 'Gewinner ansehen',
    },
};
