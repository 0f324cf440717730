export const event = {
    tabs: { tasks: 'Tasks', gallery: 'Gallery', winners: 'Winners' },
    startsIn: 'Starts in %{duration}',
    endsIn: 'Live · ends in %{duration}',
    ended: { one: 'Ended · photos stay for 1 day', other: 'Ended · photos stay for %{count} days' },
    menu: 'Event menu',
    hostedBy: 'Hosted by %{name}',
    invite: 'Invite guests',
    downloadAll: 'Download all photos',
    settings: 'Event settings',
};
