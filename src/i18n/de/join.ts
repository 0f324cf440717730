import type { Messages } from '../en';

export const join: Messages['join'] = {
    title: 'Event beitreten',
    heading: 'Gib den Event-Code ein',
    description: 'Du findest ihn auf der Einladung oder auf deinem Tisch.',
    codeLabel: 'Event-Code',
    submit: 'Beitreten',
    or: 'oder',
    scanQr: 'QR-Code scannen',
    scanQrDescription: 'Richte die Kamera auf den Code',
    offlineReason: 'Zum Beitreten brauchst du Empfang. Versuch es später wieder.',
    notFoundAdvice: 'Prüf den Code oder frag den Gastgeber nach dem aktuellen.',
    impossibleCharacters: 'Codes enthalten nie %{characters}. Sie bestehen aus A bis Z und 2 bis 9, ohne O und I.',
    quotedCharacter: '„%{character}“',
    noCodeInText: 'In diesem Text steht kein Event-Code. Ein Code hat 6 Buchstaben und Ziffern.',
    scanner: {
        instruction: 'Richte die Kamera auf den QR-Code auf der Einladung oder auf deinem Tisch.',
        foreignCode: 'Dieser QR-Code ist keine Knipsfest-Einladung.',
        enterCode: 'Code lieber eintippen',
        requestTitle: 'Mit der Kamera scannen',
        requestDescription: 'Knipsfest braucht die Kamera, um den QR-Code zu lesen. Dabei wird kein Bild gespeichert.',
        allowCamera: 'Kamera erlauben',
        deniedTitle: 'Die Kamera ist aus',
        deniedDescription:
            'Knipsfest braucht die Kamera, um den QR-Code zu lesen. Erlaube sie in den Einstellungen oder tipp den Code ein.',
        unavailableTitle: 'Die Kamera startet nicht',
        unavailableDescription:
            'Vielleicht nutzt sie gerade eine andere App. Versuch es noch einmal oder tipp den Code ein.',
    },
};
