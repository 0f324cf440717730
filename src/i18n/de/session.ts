import type { Messages } from '../en';

export const session: Messages['session'] = {
    tagline: 'Fotoaufgaben für deine Feier.\nKnipsen, bewerten, Gewinner küren.',
    invitedTitle: 'Du bist eingeladen!',
    invitedMessage: 'Wähl einen Spitznamen, dann bist du gleich beim Event %{code} dabei.',
    nicknameLabel: 'Wie sollen wir dich nennen?',
    nicknamePlaceholder: 'Dein Spitzname',
    nicknameHint: 'Mindestens 3 Buchstaben.',
    welcomeHint: 'Ab 3 Buchstaben. Ohne Konto und Passwort.',
    nicknameErrors: {
        tooShort: 'Gib mindestens 3 Buchstaben ein.',
        tooLong: 'Dein Spitzname darf höchstens %{max} Zeichen haben.',
        controlCharacters: 'Hier steckt ein unsichtbares Zeichen drin. Bitte tipp deinen Spitznamen neu ein.',
    },
    legalConsent: 'Mit „Weiter“ akzeptierst du die Bedingungen.',
    legalPages: { terms: 'Bedingungen', privacy: 'Datenschutz', imprint: 'Impressum' },
    storageNote: 'Server in Deutschland · nur für Gäste',
};
