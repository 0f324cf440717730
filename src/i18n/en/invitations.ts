export const invitations = {
    hostTitle: 'Invite your guests',
    guestTitle: 'Invite others',
    qrCode: 'QR code for joining',
    eventCode: 'Event code',
    copyCode: 'Copy code',
    codeCopied: 'Code copied',
    advice: 'Ask guests to join before the day.\nTheir photos then wait safely if reception is poor.',
    share: 'Share invitation',
    message: 'Join the photo challenge at “%{name}” with Knipsfest!\n%{date}\n\nEvent code: %{code}\n%{url}',
    printCards: 'Print table cards',
    reset: {
        action: 'Reset code',
        title: 'Reset the code?',
        description:
            'The current code stops working, and so do the invitations and table cards that show it. Guests who have joined stay in.',
        confirm: 'Create new code',
        done: 'The new code is ready',
    },
    cards: {
        headline: 'Photo challenge',
        scanStep: 'Scan the QR code and open Knipsfest.',
        snapStep: 'Pick a task and snap your photo.',
        rateStep: 'Rate the others. The best photos win!',
        tasksHeading: 'Can you capture this?',
        moreTasks: { one: 'and 1 more task', other: 'and %{count} more tasks' },
    },
};
