import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer, pickDateTime, pressBackButton, pressButton, renderApp } from '../../dev/testing';

async function openCreateScreen() {
    const server = new InMemoryServer();
    server.setClock('2027-03-01T12:00+01:00');
    const app = await renderApp({ server, token: server.createUser().token });
    await screen.findByText('Let the party begin');
    await pressButton('Create event');
    return app;
}

function typeName(name: string) {
    fireEvent.changeText(screen.getByLabelText('Event name'), name);
}

async function pickInstant(label: 'Starts' | 'Ends', instant: string) {
    await pressButton(new RegExp(`^${label}:`));
    pickDateTime(instant);
}

test('the default start is this evening on the server’s clock', async () => {
    await openCreateScreen();

    expect(screen.getByRole('button', { name: 'Starts: Mon 1 Mar, 18:00' })).toBeOnTheScreen();
});

test('a preset moves the start and the end', async () => {
    await openCreateScreen();

    await pressButton('Saturday');

    expect(screen.getByRole('button', { name: 'Ends: Sun 7 Mar, 01:00' })).toBeOnTheScreen();
});

test('continuing without a name asks for one', async () => {
    await openCreateScreen();

    await pressButton('Continue');

    expect(screen.getByText('Give your event a name.')).toBeOnTheScreen();
});

test.each([
    ['2027-03-01T17:00+01:00', 'The end must be after the start.'],
    ['2027-03-08T18:01+01:00', 'An event can last up to 7 days.'],
])('the end %s disables Continue with "%s"', async (end, expectedMessage) => {
    await openCreateScreen();

    await pickInstant('Ends', end);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test.each([
    ['spring', '2027-03-27T18:00+01:00', '2027-03-28T04:00+02:00'],
    ['autumn', '2027-10-30T18:00+02:00', '2027-10-31T04:00+01:00'],
])('18:00 to 04:00 is saved unchanged on the night of the %s clock change', async (_season, start, expectedEnd) => {
    const { server } = await openCreateScreen();
    typeName('Lena & Jonas');
    await pickInstant('Ends', '2027-03-02T04:00+01:00');

    await pickInstant('Starts', start);
    await pressButton('Continue');
    await screen.findAllByRole('checkbox');
    await pressButton('Add a suggested mix');
    await pressButton('Create event');

    await screen.findByText('Invite your guests');
    expect(server.getEvents()).toMatchObject([{ startsAt: Date.parse(start), endsAt: Date.parse(expectedEnd) }]);
});

test('an untouched form closes without a question', async () => {
    await openCreateScreen();

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Join event' })).toBeOnTheScreen();
});

test('leaving with input asks first, and "Keep editing" keeps it', async () => {
    await openCreateScreen();
    typeName('Mia turns 30');

    await pressBackButton();
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Mia turns 30');
});

test('"Discard" leaves, and the next event starts empty', async () => {
    await openCreateScreen();
    typeName('Mia turns 30');

    await pressBackButton();
    await pressButton('Discard');

    await pressButton('Create event');
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('');
});

test('the draft survives a restart', async () => {
    const { restart } = await openCreateScreen();
    typeName('Mia turns 30');

    await restart();
    await pressButton(/Finish creating your event/);

    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Mia turns 30');
});

test('the draft ends with the session', async () => {
    const { server, services, restart } = await openCreateScreen();
    typeName('Mia turns 30');
    server.setMode({ type: 'refusing', status: 401 });

    await restart();

    await screen.findByLabelText('What should we call you?');
    expect(services.keyValueStorage.get('eventDraft')).toBeUndefined();
});
