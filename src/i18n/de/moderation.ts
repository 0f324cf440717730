import type { Messages } from '../en';

export const moderation: Messages['moderation'] = {
    reasons: {
        i_am_in_photo: 'Ich bin auf diesem Foto',
        inappropriate: 'Unangemessener Inhalt',
        harassment: 'Mobbing oder Belästigung',
        spam: 'Spam oder Werbung',
        other: 'Etwas anderes',
    },
    report: {
        title: 'Foto melden',
        description: 'Du siehst es danach nicht mehr. Der Gastgeber erfährt den Grund, aber nicht deinen Namen.',
        reason: 'Grund',
        confirm: 'Meldung senden',
        done: 'Gemeldet und für dich ausgeblendet',
    },
    hide: {
        title: 'Fotos von %{name} ausblenden?',
        description:
            'Du siehst die Fotos dieser Person in diesem Event nicht mehr, und sie erfährt nichts davon. Im Profil kannst du das rückgängig machen.',
        confirm: 'Fotos ausblenden',
        done: 'Fotos von %{name} sind ausgeblendet',
    },
    hiddenMembers: {
        title: 'Ausgeblendete Gäste',
        description: 'Die Fotos dieser Gäste siehst du nicht. Sie wissen nichts davon.',
        emptyTitle: 'Niemand ausgeblendet',
        emptyDescription: 'Du willst die Fotos einer Person nicht sehen? Öffne eins davon und blende sie im Menü aus.',
        undo: 'Zeigen',
        undoLabel: '%{name} wieder zeigen',
        done: 'Fotos von %{name} sind wieder sichtbar',
    },
    reportedPhotos: {
        title: 'Gemeldete Fotos',
        description: 'Andere Gäste sehen diese Fotos, bis du sie entfernst.',
        emptyTitle: 'Nichts zu prüfen',
        emptyDescription: 'Meldet ein Gast ein Foto, entscheidest du hier, ob es bleibt.',
        reportCount: { one: '1 Meldung', other: '%{count} Meldungen' },
        photoLabel: 'Gemeldetes Foto von %{name}',
        keep: 'Behalten',
        keepLabel: 'Foto von %{name} behalten',
        kept: 'Das Foto bleibt',
        remove: 'Entfernen',
        removeLabel: 'Foto von %{name} entfernen',
        removeTitle: 'Foto entfernen?',
        removeDescription:
            'Das Foto von %{name} und seine Bewertungen werden für alle gelöscht. Das lässt sich nicht rückgängig machen.',
        removeConfirm: 'Foto entfernen',
        removed: 'Foto entfernt',
    },
};
