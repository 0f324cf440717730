export const settings = {
    title: 'Event settings',
    statistics: {
        guests: { one: 'guest', other: 'guests' },
        photos: { one: 'photo', other: 'photos' },
        ratings: { one: 'rating', other: 'ratings' },
    },
    eventSection: 'Event',
    nameAndTimes: 'Name and times',
    locked: 'Locked since start',
    tasks: 'Tasks',
    invitation: 'Invitation and code',
    downloadAll: 'Download all photos',
    openReports: '%{count} to review',
    guests: {
        title: 'Guests · %{count}',
        showAll: 'Show all guests',
        search: 'Search by name',
        clearSearch: 'Clear search',
        aloneTitle: 'It’s just you so far',
        aloneDescription: 'Share the code, and your guests will show up here.',
        noMatchTitle: 'Nobody by that name',
        noMatchDescription: 'Guests pick their own nicknames. Try just a few letters.',
    },
    removeGuest: {
        action: 'Remove %{name}',
        title: 'Remove %{name}?',
        description:
            'They lose access at once and can’t join again. Their photos and ratings are deleted for everyone. This can’t be undone.',
        confirm: 'Remove guest',
        done: '%{name} was removed',
    },
    deleteEvent: {
        action: 'Delete event',
        title: 'Delete this event?',
        description:
            'All photos, ratings and winners of “%{name}” are deleted at once, for you and every guest. This can’t be undone.',
        confirm: 'Delete for everyone',
        done: 'Event deleted',
    },
};
