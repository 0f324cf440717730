import type { Messages } from '../en';

export const notifications: Messages['notifications'] = {
    expiry: {
        title: 'Deine Fotos laufen in 3 Tagen ab',
        body: 'Speichere deine Lieblingsfotos von „%{event}“, bevor sie gelöscht werden.',
    },
    winners: { title: 'Die Gewinner stehen fest!', body: 'Schau, welche Fotos bei „%{event}“ gewonnen haben.' },
    taskOpened: { title: 'Neue Aufgabe: %{task}', body: 'Jetzt offen bei „%{event}“. Ran an die Kamera!' },
    pendingUpload: {
        title: 'Dein Foto ist noch nicht angekommen',
        body: 'Such dir Empfang und öffne Knipsfest, damit dein Foto für „%{task}“ rechtzeitig ankommt.',
    },
    prompt: {
        title: 'Nichts mehr verpassen',
        description:
            'Wir sagen dir Bescheid, wenn eine Aufgabe beginnt, die Gewinner feststehen oder die Fotos bald ablaufen.',
        endedDescription: 'Drei Tage bevor die Fotos ablaufen, erinnern wir dich ans Speichern.',
        accept: 'Ja, gern',
        decline: 'Nein, danke',
    },
    setting: { title: 'Mitteilungen', on: 'An', off: 'Aus' },
};
