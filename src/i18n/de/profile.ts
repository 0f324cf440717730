import type { Messages } from '../en';

export const profile: Messages['profile'] = {
    title: 'Profil',
    nickname: {
        change: 'Spitznamen ändern',
        label: 'Spitzname',
        description: 'Der neue Name erscheint in all deinen Events, auch bei älteren Fotos.',
        done: 'Spitzname gespeichert',
    },
    language: 'Sprache',
    eventsSection: 'Deine Events',
    noEvents: 'Hier erscheinen die Events, bei denen du dabei bist.',
    leave: {
        action: 'Verlassen',
        label: '%{name} verlassen',
        title: 'Event verlassen?',
        description:
            'Deine Fotos und Bewertungen bei „%{name}“ werden für alle gelöscht. Mit dem Code kannst du wieder beitreten, sie kommen aber nicht zurück.',
        expiredDescription:
            'Die Fotos von „%{name}“ sind schon gelöscht. Das Event verschwindet endgültig aus deiner Liste.',
        confirm: 'Event verlassen',
        done: 'Du hast „%{name}“ verlassen',
    },
    deleteEventLabel: '%{name} löschen',
    preferencesSection: 'Einstellungen',
    legalSection: 'Rechtliches',
    deleteData: {
        action: 'Meine Daten löschen',
        title: 'Deine Daten löschen?',
        description: 'Das lässt sich nicht rückgängig machen. Verloren gehen:',
        identity: 'Dein Spitzname und der Zugriff auf all deine Events',
        photos: 'Alle deine Fotos und Bewertungen',
        hostedEvents: {
            one: 'Dein eigenes Event mit den Fotos aller Gäste: %{names}',
            other: 'Deine %{count} eigenen Events mit den Fotos aller Gäste: %{names}',
        },
        anyHostedEvents: 'Deine eigenen Events mit den Fotos aller Gäste',
        uploads: {
            one: '1 Foto auf diesem Handy, das noch nicht hochgeladen ist',
            other: '%{count} Fotos auf diesem Handy, die noch nicht hochgeladen sind',
        },
        confirm: 'Alles löschen',
        done: 'Deine Daten wurden gelöscht',
    },
};
