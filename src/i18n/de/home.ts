import type { Messages } from '../en';

export const home: Messages['home'] = {
    profile: 'Profil',
    joinEvent: 'Beitreten',
    createEvent: 'Event erstellen',
    offlineReason: 'Beitreten und Erstellen gehen nur online.',
    emptyTitle: 'Die Party kann losgehen',
    emptyDescription: 'Tritt mit dem Code aus deiner Einladung einem Event bei oder erstelle eins für deine Feier.',
    steps: {
        snap: 'Knips zu jeder Aufgabe ein Foto',
        rate: 'Gib den Fotos der anderen Sterne',
        win: 'Am Ende werden die Gewinner gekürt',
    },
    status: {
        upcoming: 'Demnächst',
        live: 'Live',
        ended: 'Beendet',
        expiring: { one: 'Läuft in 1 Tag ab', other: 'Läuft in %{count} Tagen ab' },
        purged: 'Fotos abgelaufen',
    },
    taskProgress: { one: '%{doneCount} von 1 Aufgabe', other: '%{doneCount} von %{count} Aufgaben' },
    draftTitle: 'Event fertig erstellen',
    draftWithoutName: 'Dein Entwurf ist auf diesem Handy gespeichert.',
};
