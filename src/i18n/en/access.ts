export const access = {
    denied: {
        title: 'You no longer have access',
        description: 'You’re not a guest of this event any more. If that’s a surprise, have a word with the host.',
    },
    deleted: {
        title: 'This event was deleted',
        description: 'The host deleted it with all its photos. Anything you saved to your phone is still there.',
    },
    expired: {
        title: 'Photos expired',
        description: 'Photos are deleted 30 days after the event. Anything you saved to your phone is still there.',
    },
    unavailable: 'No longer available',
    backToEvents: 'Back to my events',
    dismiss: 'Dismiss %{name}',
};
