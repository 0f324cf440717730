export const home = {
    profile: 'Profile',
    joinEvent: 'Join event',
    createEvent: 'Create event',
    offlineReason: 'Joining and creating need a connection.',
    emptyTitle: 'Let the party begin',
    emptyDescription: 'Join an event with the code from your invitation, or create one for your own party.',
    steps: {
        snap: 'Snap a photo for each task',
        rate: 'Give the others’ photos stars',
        win: 'Crown the winners at the end',
    },
    status: {
        upcoming: 'Upcoming',
        live: 'Live',
        ended: 'Ended',
        expiring: { one: 'Expiring in 1 day', other: 'Expiring in %{count} days' },
        purged: 'Photos expired',
    },
    taskProgress: { one: '%{doneCount} of 1 task', other: '%{doneCount} of %{count} tasks' },
    draftTitle: 'Finish creating your event',
    draftWithoutName: 'Your draft is saved on this phone.',
};
