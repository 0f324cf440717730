import { act, fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer, pickDateTime, pressBackButton, pressButton, renderApp } from '../../dev/testing';

/** The event runs from 18:00 on 17 July 2027 until 01:00. */
async function openTaskStep() {
    const server = new InMemoryServer();
    server.setClock('2027-07-17T12:00+02:00');
    const app = await renderApp({ server, token: server.createUser().token });
    await screen.findByText('Let the party begin');
    await pressButton('Create event');
    fireEvent.changeText(screen.getByLabelText('Event name'), 'Mia turns 30');
    await pressButton('Continue');
    await screen.findAllByRole('checkbox');
    return app;
}

function toggleTemplate(title: string) {
    fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(`^${title}`) }));
}

async function addOwnTask(title: string) {
    await pressButton('Add own task');
    fireEvent.changeText(screen.getByLabelText('Title'), title);
    await pressButton('Add task');
}

async function setOpeningTime(title: string, instant: string) {
    fireEvent.press(screen.getByRole('switch', { name: `Custom time for ${title}` }));
    await pressButton(/^Opens:/);
    pickDateTime(instant);
}

async function createEvent(server: InMemoryServer) {
    await pressButton('Create event');
    await screen.findByText('Invite your guests');
    return server.getEvents()[0];
}

test('an event without a task cannot be created', async () => {
    await openTaskStep();

    expect(screen.getByRole('button', { name: 'Create event' })).toBeDisabled();
});

test('the suggested mix alternates the categories', async () => {
    const { server } = await openTaskStep();

    await pressButton('Add a suggested mix');

    const { tasks } = await createEvent(server);
    const categories = tasks.map(({ template }) => template?.category);
    expect(categories).toEqual(['creative', 'funny', 'romantic', 'creative', 'funny', 'romantic']);
});

test('a tab shows the templates of its category only', async () => {
    await openTaskStep();

    fireEvent.press(screen.getByRole('tab', { name: 'Funny' }));

    expect(screen.getByRole('checkbox', { name: /^Best dance move/ })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: /^Reflections/ })).toBeNull();
});

test('unchecking a template removes its task', async () => {
    await openTaskStep();
    toggleTemplate('Reflections');

    toggleTemplate('Reflections');

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});

test('unchecking a template with a custom time asks first', async () => {
    await openTaskStep();
    toggleTemplate('Reflections');
    await setOpeningTime('Reflections', '2027-07-17T21:00+02:00');

    toggleTemplate('Reflections');

    expect(screen.getByText('Delete this task?')).toBeOnTheScreen();
});

test('an own task with a short title gets the reason', async () => {
    await openTaskStep();

    await addOwnTask('Hi');

    expect(screen.getByText('The title needs at least 3 characters.')).toBeOnTheScreen();
});

test('closing the sheet with input asks first, and "Keep editing" keeps it', async () => {
    await openTaskStep();
    await pressButton('Add own task');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Grandma');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Grandma');
});

test('an edited task is created with its new title and hint', async () => {
    const { server } = await openTaskStep();
    toggleTemplate('Reflections');

    await pressButton('Reflections');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Mirror selfie');
    fireEvent.changeText(screen.getByLabelText('Hint (optional)'), 'Try the hallway');
    await pressButton('Save');

    expect((await createEvent(server)).tasks).toMatchObject([{ title: 'Mirror selfie', hint: 'Try the hallway' }]);
});

test('a task is deleted after a confirmation', async () => {
    await openTaskStep();
    await addOwnTask('Grandma');

    await pressButton('Grandma');
    await pressButton('Delete task');
    await pressButton('Delete');

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});

test('the accessibility action "Move up" reorders the tasks', async () => {
    const { server } = await openTaskStep();
    toggleTemplate('Light and shadow');
    toggleTemplate('Reflections');

    const nativeEvent = { actionName: 'moveUp' };
    fireEvent(screen.getByRole('button', { name: 'Reflections' }), 'accessibilityAction', { nativeEvent });

    expect((await createEvent(server)).tasks).toMatchObject([{ title: 'Reflections' }, { title: 'Light and shadow' }]);
});

test('a custom time is created with the task', async () => {
    const { server } = await openTaskStep();
    toggleTemplate('Reflections');

    await setOpeningTime('Reflections', '2027-07-17T21:00+02:00');

    const customWindow = { opensAt: Date.parse('2027-07-17T19:00Z'), closesAt: Date.parse('2027-07-17T23:00Z') };
    expect((await createEvent(server)).tasks).toMatchObject([{ customWindow }]);
});

test('a custom time outside the event blocks creating, with the event’s times', async () => {
    await openTaskStep();
    toggleTemplate('Reflections');

    await setOpeningTime('Reflections', '2027-07-17T17:00+02:00');

    expect(screen.getByText('Pick times within the event: Sat 17 Jul, 18:00 – 01:00.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create event' })).toBeDisabled();
});

test('the tasks survive a return to the first step', async () => {
    await openTaskStep();
    await addOwnTask('Grandma');

    await pressBackButton();
    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Grandma' })).toBeOnTheScreen();
});

test('a retry after a lost reply creates no second event', async () => {
    const { server } = await openTaskStep();
    toggleTemplate('Reflections');
    server.dropNextReply(/POST \/events$/);
    await pressButton('Create event');
    await screen.findByRole('alert');

    await createEvent(server);

    expect(server.getEvents()).toHaveLength(1);
});

test('creating is disabled offline, with the reason', async () => {
    const { services } = await openTaskStep();
    toggleTemplate('Reflections');

    act(() => services.networkStatus.setConnected(false));

    await screen.findByText('Creating an event needs a connection. Your draft is saved.');
    expect(screen.getByRole('button', { name: 'Create event' })).toBeDisabled();
});

test('Back leads from the new event’s invitation to Home', async () => {
    const { server } = await openTaskStep();
    toggleTemplate('Reflections');
    await createEvent(server);

    await pressBackButton();

    expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});
