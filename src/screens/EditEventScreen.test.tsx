import { fireEvent, screen } from '@testing-library/react-native';

import { createHostPhone, InMemoryServer, pickDateTime, pressBackButton, pressButton } from '../../dev/testing';

/** The event runs from 14:00 to 20:00 on 17 July 2027, and "The first dance" from 18:00 to 19:00. */
async function openEditScreen(now = '2027-07-10T12:00+02:00') {
    const server = new InMemoryServer();
    server.setClock(now);
    const tasks = [
        { title: 'The first dance', opensAt: '2027-07-17T18:00+02:00', closesAt: '2027-07-17T19:00+02:00' },
        { title: 'Best dance move' },
    ];
    const { event, openEvent } = createHostPhone({ startsAt: '2027-07-17T14:00+02:00', tasks }, server);
    await openEvent();
    await pressButton('Event menu');
    await pressButton('Event settings');
    await pressButton(/Name and times/);
    return { server, event };
}

test('saving a new name returns to the settings', async () => {
    const { event } = await openEditScreen();
    fireEvent.changeText(screen.getByLabelText('Event name'), 'Our wedding');

    await pressButton('Save');

    await screen.findByRole('button', { name: /Name and times/ });
    expect(event.name).toBe('Our wedding');
});

test('times that leave a custom window outside the event name that task', async () => {
    await openEditScreen();
    await pressButton(/^Ends:/);
    pickDateTime('2027-07-17T17:00+02:00');

    await pressButton('Save');

    expect(await screen.findByText(/^The first dance\. Tap to turn off/)).toBeOnTheScreen();
});

test('a start in the past warns that saving starts the event', async () => {
    await openEditScreen();

    await pressButton('Now');

    expect(screen.getByText(/the event starts as soon as you save/)).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
    const { server } = await openEditScreen();
    server.setMode({ type: 'refusing', status: 503 }, /PATCH/);
    fireEvent.changeText(screen.getByLabelText('Event name'), 'Our wedding');

    await pressButton('Save');

    await screen.findByRole('alert');
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Our wedding');
});

test('leaving with unsaved changes asks first', async () => {
    await openEditScreen();
    fireEvent.changeText(screen.getByLabelText('Event name'), 'Our wedding');

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('after the start the form is replaced by the reason', async () => {
    await openEditScreen('2027-07-17T15:00+02:00');

    expect(screen.getByText(/its name and times are locked/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Event name')).toBeNull();
});
