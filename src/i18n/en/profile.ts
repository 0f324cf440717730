export const profile = {
    title: 'Profile',
    nickname: {
        change: 'Change nickname',
        label: 'Nickname',
        description: 'The new name appears in all your events, on earlier photos too.',
        done: 'Nickname saved',
    },
    language: 'Language',
    eventsSection: 'Your events',
    noEvents: 'Events you join or create will show up here.',
    leave: {
        action: 'Leave',
        label: 'Leave %{name}',
        title: 'Leave this event?',
        description:
            'Your photos and ratings in “%{name}” are deleted for everyone. You can join again with the code, but they won’t come back.',
        expiredDescription:
            'The photos of “%{name}” have already been deleted. The event disappears from your list for good.',
        confirm: 'Leave event',
        done: 'You left “%{name}”',
    },
    deleteEventLabel: 'Delete %{name}',
    preferencesSection: 'Preferences',
    legalSection: 'Legal',
    deleteData: {
        action: 'Delete my data',
        title: 'Delete your data?',
        description: 'This can’t be undone. You will lose:',
        identity: 'Your nickname and access to all your events',
        photos: 'Every photo and rating you have added',
        hostedEvents: {
            one: 'The event you host, with every guest’s photos: %{names}',
            other: 'The %{count} events you host, with every guest’s photos: %{names}',
        },
        anyHostedEvents: 'Any events you host, with every guest’s photos',
        uploads: {
            one: '1 photo on this phone that hasn’t been uploaded',
            other: '%{count} photos on this phone that haven’t been uploaded',
        },
        confirm: 'Delete everything',
        done: 'Your data has been deleted',
    },
};
