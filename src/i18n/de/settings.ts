import type { Messages } from '../en';

export const settings: Messages['settings'] = {
    title: 'Event-Einstellungen',
    statistics: {
        guests: { one: 'Gast', other: 'Gäste' },
        photos: { one: 'Foto', other: 'Fotos' },
        ratings: { one: 'Bewertung', other: 'Bewertungen' },
    },
    eventSection: 'Event',
    nameAndTimes: 'Name und Zeiten',
    locked: 'Gesperrt',
    tasks: 'Aufgaben',
    invitation: 'Einladung',
    downloadAll: 'Alle Fotos herunterladen',
    openReports: '%{count} offen',
    guests: {
        title: 'Gäste · %{count}',
        showAll: 'Alle Gäste zeigen',
        search: 'Nach Namen suchen',
        clearSearch: 'Suche löschen',
        aloneTitle: 'Bisher bist nur du hier',
        aloneDescription: 'Teile den Code, dann erscheinen hier deine Gäste.',
        noMatchTitle: 'Niemand heißt so',
        noMatchDescription: 'Gäste wählen ihren Spitznamen selbst. Versuch es mit ein paar Buchstaben.',
    },
    removeGuest: {
        action: '%{name} entfernen',
        title: '%{name} entfernen?',
        description:
            'Diese Person verliert sofort den Zugriff und kann nicht wieder beitreten. Ihre Fotos und Bewertungen werden für alle gelöscht. Das lässt sich nicht rückgängig machen.',
        confirm: 'Gast entfernen',
        done: '%{name} wurde entfernt',
    },
    deleteEvent: {
        action: 'Event löschen',
        title: 'Event löschen?',
        description:
            'Alle Fotos, Bewertungen und Gewinner von „%{name}“ werden sofort gelöscht, für dich und alle Gäste. Das lässt sich nicht rückgängig machen.',
        confirm: 'Für alle löschen',
        done: 'Event gelöscht',
    },
};
