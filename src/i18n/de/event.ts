import type { Messages } from '../en';

export const event: Messages['event'] = {
    tabs: { tasks: 'Aufgaben', gallery: 'Galerie', winners: 'Gewinner' },
    startsIn: 'Bald · noch %{duration}',
    endsIn: 'Live · noch %{duration}',
    ended: { one: 'Beendet · Fotos bleiben 1 Tag', other: 'Beendet · Fotos bleiben %{count} Tage' },
    menu: 'Event-Menü',
    hostedBy: 'Veranstaltet von %{name}',
    invite: 'Gäste einladen',
    downloadAll: 'Alle Fotos herunterladen',
    settings: 'Event-Einstellungen',
};
