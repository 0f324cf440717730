import type { Messages } from '../en';

export const invitations: Messages['invitations'] = {
    hostTitle: 'Gäste einladen',
    guestTitle: 'Andere einladen',
    qrCode: 'QR-Code zum Beitreten',
    eventCode: 'Event-Code',
    copyCode: 'Code kopieren',
    codeCopied: 'Code kopiert',
    advice: 'Am besten treten alle schon vorher bei.\nDann geht auch im Funkloch nichts verloren.',
    share: 'Einladung teilen',
    message: 'Mach mit bei der Foto-Challenge zu „%{name}“ mit Knipsfest!\n%{date}\n\nEvent-Code: %{code}\n%{url}',
    printCards: 'Tischkarten drucken',
    reset: {
        action: 'Code zurücksetzen',
        title: 'Code zurücksetzen?',
        description:
            'Der bisherige Code gilt dann nicht mehr, auch nicht auf Einladungen und Tischkarten. Wer schon beigetreten ist, bleibt dabei.',
        confirm: 'Neuen Code erstellen',
        done: 'Der neue Code ist da',
    },
    cards: {
        headline: 'Foto-Challenge',
        scanStep: 'QR-Code scannen und Knipsfest öffnen.',
        snapStep: 'Aufgabe aussuchen und losknipsen.',
        rateStep: 'Bewerten. Die besten Fotos gewinnen!',
        tasksHeading: 'Kriegst du das vor die Linse?',
        moreTasks: { one: 'und 1 weitere Aufgabe', other: 'und %{count} weitere Aufgaben' },
    },
};
