import { act, screen } from '@testing-library/react-native';

import {
    addPhotoBy,
    advanceAppTime,
    createGuestPhone,
    InMemoryServer,
    pressButton,
    selectTab,
    takePhoto,
    trackRenders,
} from '../../../dev/testing';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { TaskStateChip } from './TaskStateChip';
import { TaskThumbnail } from './TaskThumbnail';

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
    const getRerenderedElements = trackRenders();

    await advanceAppTime(SECOND_MS);

    const countdown = screen.getByText(/^Upcoming/);
    const chipElements = screen.UNSAFE_getAllByType(TaskStateChip)[1].findAll(() => true);
    const rerenderedElements = getRerenderedElements();
    expect(rerenderedElements.includes(countdown)).toBe(true);
    expect(rerenderedElements.filter((element) => !chipElements.includes(element)).map(({ type }) => type)).toEqual([]);
});

/** Returns a function that lists the titles of the rows which have re-rendered since this call. */
function trackRowRenders(): () => string[] {
    const getRerenderedElements = trackRenders();
    return () =>
        getRerenderedElements()
            .filter(({ type }) => type === TaskThumbnail)
            .map(({ props }) => props.task.title);
}

test('a change of tab re-renders no row', async () => {
    await createGuestPhone().openEvent();
    await advanceAppTime(5 * SECOND_MS);
    const getRerenderedTitles = trackRowRenders();

    await selectTab('Gallery');

    expect(screen.getByRole('tab', { name: 'Gallery' })).toBeSelected();
    expect(getRerenderedTitles()).toEqual([]);
});

test('another guest’s photo re-renders only the row of its task', async () => {
    const phone = createGuestPhone();
    await phone.openEvent();
    await advanceAppTime(5 * SECOND_MS);
    const getRerenderedTitles = trackRowRenders();

    act(() => void addPhotoBy(phone, 'Marie', 1));

    await screen.findByText('1 photo');
    expect(getRerenderedTitles()).toEqual(['Best dance move']);
});
