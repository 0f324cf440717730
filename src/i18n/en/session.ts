export const session = {
    tagline: 'Photo tasks for your party.\nSnap, rate and crown the winners.',
    invitedTitle: 'You’re invited!',
    invitedMessage: 'Pick a nickname and you’ll join event %{code} right away.',
    nicknameLabel: 'What should we call you?',
    nicknamePlaceholder: 'Your nickname',
    nicknameHint: 'At least 3 letters.',
    welcomeHint: 'At least 3 letters. No account, no password.',
    nicknameErrors: {
        tooShort: 'Your nickname needs at least 3 letters.',
        tooLong: 'Your nickname can have up to %{max} characters.',
        controlCharacters: 'This contains an invisible character. Please type your nickname again.',
    },
    legalConsent: 'By continuing you accept the terms.',
    legalPages: { terms: 'Terms', privacy: 'Privacy notice', imprint: 'Imprint' },
    storageNote: 'Stored in Germany · seen only by guests',
};
