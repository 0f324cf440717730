import { screen } from '@testing-library/react-native';

import { advanceAppTime, createGuestPhone, InMemoryServer, pressButton, takePhoto } from '../../../dev/testing';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { TaskStateChip } from './TaskStateChip';

test('rows show an open, an upcoming and a closed task', async () => {
    const now = Date.now();
    const tasks = [
        { title: 'The first dance', closesAt: now + 48.5 * MINUTE_MS },
        { title: 'Sparklers', opensAt: now + 2.5 * HOUR_MS },
        { title: 'Happy tears', closesAt: now - MINUTE_MS },
    ];

    await createGuestPhone({ tasks }).openEvent();

    expect(await screen.findByRole('button', { name: /Open · 48 min left/ })).toHaveTextContent(/The first dance/);
    expect(screen.getByRole('button', { name: /Upcoming · in 2:(30|29)/ })).toHaveTextContent(/Sparklers/);
    expect(screen.getByRole('button', { name: /Closed/ })).toHaveTextContent(/Happy tears/);
});

test('one tap on a row’s shortcut opens the camera', async () => {
    await createGuestPhone().openEvent();

    await pressButton('Take photo: Best dance move');

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a task with a photo has no shortcut, which would skip the warning about its ratings', async () => {
    const { server, event, user, openEvent } = createGuestPhone();
    server.addPhoto({ task: event.tasks[0], author: user });

    await openEvent();

    expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo: The first dance' })).toBeNull();
});

test('a row shows the progress of its upload', async () => {
    const { services, openEvent } = createGuestPhone();
    services.photoFiles.uploadMode = { type: 'stalled', fraction: 0.64 };
    await openEvent();

    await takePhoto();

    expect(await screen.findByRole('button', { name: /Uploading 64%/ })).toHaveTextContent(/The first dance/);
});

test('a photo for every open task shows "All done!"', async () => {
    await createGuestPhone({ tasks: [{ title: 'The first dance' }] }).openEvent();

    await takePhoto();

    expect(await screen.findByText('All done!')).toBeOnTheScreen();
});

test('before the start a card counts down', async () => {
    await createGuestPhone({ startsAt: Date.now() + 2.5 * HOUR_MS }).openEvent();

    expect(await screen.findByRole('timer')).toHaveTextContent(/^2:(30|29):\d\d$/);
});

test('a task opens on time while offline', async () => {
    const { openEvent, setConnected } = createGuestPhone({
        tasks: [{ title: 'Sparklers', opensAt: Date.now() + 30 * SECOND_MS }],
    });
    await openEvent();
    await setConnected(false);
    expect(screen.queryByRole('button', { name: 'Take photo: Sparklers' })).toBeNull();

    await advanceAppTime(31 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Take photo: Sparklers' })).toBeOnTheScreen();
});

test.each([2 * HOUR_MS, -2 * HOUR_MS])('a phone clock that is off by %d ms changes no time left', async (offsetMs) => {
    const server = new InMemoryServer();
    const serverNow = Date.now() + offsetMs;
    server.setClock(serverNow);
    const tasks = [{ title: 'The first dance', closesAt: serverNow + 48.5 * MINUTE_MS }];

    await createGuestPhone({ tasks }, server).openEvent();

    expect(await screen.findByText('Open · 48 min left')).toBeOnTheScreen();
});

test('a countdown tick re-renders only its chip', async () => {
    const tasks = [{ title: 'The first dance' }, { title: 'Sparklers', opensAt: Date.now() + HOUR_MS }];
    await createGuestPhone({ tasks }).openEvent();
    await advanceAppTime(5 * SECOND_MS);
    // An element receives a new props object whenever the component that creates it renders.
    const propsByElement = new Map(screen.UNSAFE_root.findAll(() => true).map((element) => [element, element.props]));

    await advanceAppTime(SECOND_MS);

    const countdown = screen.getByText(/^Upcoming/);
    const chipElements = screen.UNSAFE_getAllByType(TaskStateChip)[1].findAll(() => true);
    const rerenderedElements = [...propsByElement].flatMap(([element, props]) =>
        element.props === props ? [] : [element],
    );
    expect(rerenderedElements.includes(countdown)).toBe(true);
    expect(rerenderedElements.filter((element) => !chipElements.includes(element)).map(({ type }) => type)).toEqual([]);
});
