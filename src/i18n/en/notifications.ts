export const notifications = {
    expiry: {
        title: 'Your photos expire in 3 days',
        body: 'Save your favourites from “%{event}” before they are deleted.',
    },
    winners: { title: 'The winners are in!', body: 'See which photos won at “%{event}”.' },
    taskOpened: { title: 'New task: %{task}', body: 'It’s open now at “%{event}”. Go and get your shot!' },
    pendingUpload: {
        title: 'Your photo hasn’t arrived yet',
        body: 'Find a signal and open Knipsfest, so your photo for “%{task}” makes it in time.',
    },
    prompt: {
        title: 'Don’t miss a moment',
        description: 'We’ll tell you when a task opens, when the winners are in and before the photos expire.',
        endedDescription: 'We’ll remind you to save the photos three days before they expire.',
        accept: 'Notify me',
        decline: 'No thanks',
    },
    setting: { title: 'Notifications', on: 'On', off: 'Off' },
};
