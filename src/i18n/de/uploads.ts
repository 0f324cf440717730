import type { Messages } from '../en';

export const uploads: Messages['uploads'] = {
    title: 'Deine Uploads',
    description: 'Sie bleiben auf diesem Handy, bis sie angekommen sind.',
    emptyTitle: 'Alles erledigt',
    emptyDescription: 'Es wartet kein Foto mehr.',
    notPersisted: 'Dein Speicher ist voll. Lass die App geöffnet und schaff etwas Platz.',
    progress: 'Fortschritt des Uploads',
    phases: {
        preparing: 'Wird vorbereitet',
        queued: 'Gleich dran',
        uploading: 'Upload: %{percentage} %',
        offline: 'Wartet auf Empfang',
        retrying: 'Gleich neuer Versuch',
        failed: 'Fehlgeschlagen',
        refused: 'Nicht angenommen',
    },
    reasons: {
        offline: 'Es wird gesendet, sobald du wieder online bist.',
        network: 'Die Verbindung war zu schwach.',
        disk_full: 'Dein Speicher ist voll. Schaff etwas Platz und versuch es dann noch einmal.',
        unreadable_file: 'Diese Datei lässt sich nicht als Foto lesen.',
        photo_removed: 'Es ist angekommen, wurde aber inzwischen entfernt.',
        task_closed: 'Die Aufgabe war schon beendet, als es ankam.',
        task_not_open: 'Die Aufgabe war noch nicht offen. Es wird gesendet, sobald sie beginnt.',
        ratings_locked: 'Das Event war schon vorbei. Dein bewertetes Foto bleibt.',
        access_denied: 'Du hast keinen Zugriff mehr auf dieses Event.',
    },
    notice: {
        sending: { one: '1 Foto wird hochgeladen', other: '%{count} Fotos werden hochgeladen' },
        waiting: { one: '1 Foto wartet auf den Upload', other: '%{count} Fotos warten auf den Upload' },
        failed: { one: '1 Foto ist nicht angekommen', other: '%{count} Fotos sind nicht angekommen' },
        message: { one: 'Es ist auf diesem Handy gesichert.', other: 'Sie sind auf diesem Handy gesichert.' },
    },
    saveToPhone: 'Foto speichern',
    saved: 'Gespeichert',
    saveError: 'Das Foto ließ sich nicht speichern. Versuch es bitte noch einmal.',
    saveDeniedTitle: 'Speichern erlauben',
    saveDeniedDescription:
        'Knipsfest braucht deine Erlaubnis, um das Foto in deiner Mediathek zu speichern. Du kannst sie in den Einstellungen geben.',
    pickError: 'Das Foto ließ sich nicht öffnen. Versuch es bitte noch einmal.',
    discard: 'Verwerfen',
    discardTitle: 'Foto verwerfen?',
    discardDescription:
        'Es wird nicht hochgeladen. Ein in Knipsfest aufgenommenes Foto geht verloren, wenn du es nicht vorher speicherst.',
    discardConfirm: 'Foto verwerfen',
};
