import type { Messages } from '../en';

export const event: Messages['event'] = {
    tabs: { tasks: 'Aufgaben', gallery: 'Galerie', winners: 'Gewinner' },
    startsIn: 'Beginnt in %{duration}',
    endsIn: 'Live · noch %{duration}',
    ended: { one: 'Vorbei · Fotos bleiben 1 Tag', other: 'Vorbei · Fotos bleiben %{count} Tage' },
    menu: 'Event-Menü',
    hostedBy: 'Veranstaltet von %{name}',
    invite: 'Gäste einladen',
    downloadAll: 'Alle Fotos herunterladen',
    settings: 'Event-Einstellungen',
};
