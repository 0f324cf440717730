import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGuestPhone, pressButton, pressText, selectTab } from '../../../dev/testing';

function countPhotos() {
    return screen.queryAllByRole('button', { name: /^Photo by Marie/ }).length;
}

async function findGalleryPhotos() {
    await pressText('Lena & Jonas');
    await selectTab('Gallery');
    return screen.findAllByRole('button', { name: /^Photo by Marie/ });
}

/** Opens the viewer's menu on the newest of `photoCount` photos by Marie. The gallery also has one by Tom. */
async function openPhotoMenu(photoCount = 1) {
    const { server, event, launchApp } = createGuestPhone();
    const author = server.createUser({ nickname: 'Marie' });
    server.addPhoto({ task: event.tasks[0], author: server.createUser({ nickname: 'Tom' }) });
    const photos = event.tasks.slice(0, photoCount).map((task) => server.addPhoto({ task, author }));
    await launchApp();
    fireEvent.press((await findGalleryPhotos())[0]);
    await pressButton('Photo options');
    return { server, photos };
}

async function closeViewer() {
    await waitFor(() => expect(screen.queryByText(/^(Send report|Hide photos)$/)).not.toBeOnTheScreen());
    await pressButton('Close');
    await screen.findByRole('button', { name: /^Photo by Tom/ });
}

describe('reporting a photo', () => {
    async function sendReport() {
        await pressButton('Report photo');
        fireEvent.press(await screen.findByRole('radio', { name: 'I am in this photo' }));
        await pressButton('Send report');
    }

    test('needs a reason', async () => {
        await openPhotoMenu();

        await pressButton('Report photo');

        expect(await screen.findByRole('button', { name: 'Send report' })).toBeDisabled();
    });

    test('sends the chosen reason', async () => {
        const { photos } = await openPhotoMenu();

        await sendReport();

        await screen.findByText('Reported and hidden for you');
        expect([...photos[0].reasonsByReporter.values()]).toEqual(['i_am_in_photo']);
    });

    test('hides it without waiting for a refetch', async () => {
        const { server } = await openPhotoMenu();
        server.setMode({ type: 'refusing', status: 503 }, /GET \/events/);

        await sendReport();

        await closeViewer();
        await waitFor(() => expect(countPhotos()).toBe(0));
    });

    test('keeps the reason after a failure', async () => {
        const { server } = await openPhotoMenu();
        server.setMode({ type: 'refusing', status: 503 }, /POST/);

        await sendReport();

        await screen.findByText(/unavailable right now/);
        expect(screen.getByRole('radio', { name: 'I am in this photo' })).toBeChecked();
    });
});

describe('hiding a member', () => {
    async function hideMember() {
        await openPhotoMenu(2);
        await pressButton('Hide photos by Marie');
        await pressButton('Hide photos');
        await closeViewer();
    }

    test('hides all of their photos', async () => {
        await hideMember();

        await waitFor(() => expect(countPhotos()).toBe(0));
    });

    test('can be undone in Profile', async () => {
        await hideMember();
        await pressButton('Back');
        await pressButton('Profile');
        await pressButton('Hidden guests');

        await pressButton('Unhide Marie');

        await screen.findByText('Nobody is hidden');
        await pressButton('Back');
        await pressButton('Back');
        expect(await findGalleryPhotos()).toHaveLength(2);
    });
});
