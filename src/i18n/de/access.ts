import type { Messages } from '../en';

export const access: Messages['access'] = {
    denied: {
        title: 'Du hast keinen Zugriff mehr',
        description: 'Du bist bei diesem Event nicht mehr dabei. Wenn dich das wundert, frag am besten den Gastgeber.',
    },
    deleted: {
        title: 'Dieses Event wurde gelöscht',
        description:
            'Der Gastgeber hat es mit allen Fotos gelöscht. Was du auf dem Handy gespeichert hast, bleibt dir.',
    },
    expired: {
        title: 'Fotos abgelaufen',
        description: 'Fotos werden 30 Tage nach dem Event gelöscht. Was du auf dem Handy gespeichert hast, bleibt dir.',
    },
    unavailable: 'Nicht mehr verfügbar',
    backToEvents: 'Zurück zu meinen Events',
    dismiss: '%{name} ausblenden',
};
