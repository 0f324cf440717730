import { act, fireEvent, screen } from '@testing-library/react-native';

import { createGuestPhone, pressButton, pressText } from '../../dev/testing';

/** Opens the screen for an event with three photos: the user's own, and two that another guest took. */
async function openDownloadScreen({ name = 'Summer party', status = 'live' } = {}) {
    const { server, user, event, openEvent } = createGuestPhone({ name, status });
    server.addPhoto({ task: event.tasks[0], author: user });
    server.addPhoto({ task: event.tasks[0], stars: [5, 4] });
    server.addPhoto({ task: event.tasks[1], stars: [3] });
    const app = await openEvent();
    if (status === 'ended') {
        await pressButton('Skip');
    }
    await pressButton('Event menu');
    await pressButton('Download all photos');
    await screen.findByText('Keep the memories');
    return app;
}

describe.each(['Save to phone', /ZIP/])('the screen during "%s"', (buttonName) => {
    async function startSlowDownload() {
        const { server, services } = await openDownloadScreen();
        server.setMode({ type: 'slow', delayMs: 60_000 }, /GET .*(media|archive)/);
        await pressButton(buttonName);
        return services;
    }

    test('is kept awake', async () => {
        const { systemSettings } = await startSlowDownload();

        expect(systemSettings.isScreenKeptAwake).toBe(true);
    });

    test('may lock again after "Cancel"', async () => {
        const { systemSettings } = await startSlowDownload();

        await pressButton('Cancel');

        expect(systemSettings.isScreenKeptAwake).toBe(false);
    });
});

describe('saving to the phone', () => {
    test('saves every photo', async () => {
        const { services } = await openDownloadScreen();

        await pressButton('Save to phone');

        await screen.findByText('3 photos are in your library.');
        expect(services.photoLibrary.savedUris).toHaveLength(3);
    });

    test.each([
        ['Only my photos', 1],
        ['Only the winners', 2],
    ])('"%s" saves %i', async (selection, expectedCount) => {
        const { services } = await openDownloadScreen({ status: 'ended' });

        fireEvent.press(screen.getByRole('radio', { name: new RegExp(selection) }));
        await pressButton('Save to phone');

        await screen.findByText('All saved');
        expect(services.photoLibrary.savedUris).toHaveLength(expectedCount);
    });

    test('offers the winners only after the end', async () => {
        await openDownloadScreen();

        expect(screen.getByRole('radio', { name: /Only the winners/ })).toBeDisabled();
    });

    test('leaves no temporary file behind', async () => {
        const { services } = await openDownloadScreen();

        await pressButton('Save to phone');

        await screen.findByText('All saved');
        expect(services.photoFiles.downloadUris.size).toBe(0);
    });

    test('a retry saves only the photo that failed', async () => {
        const { server, services } = await openDownloadScreen();
        server.dropNextReply(/GET \/media/);
        await pressButton('Save to phone');
        await screen.findByText('2 of 3 saved');

        await pressButton('Retry');

        await screen.findByText('All saved');
        expect(services.photoLibrary.savedUris).toHaveLength(3);
    });

    test('a retry saves nothing twice although the saved ids cannot be stored', async () => {
        const { server, services } = await openDownloadScreen();
        jest.spyOn(services.keyValueStorage, 'set').mockImplementation(() => {
            throw new Error('ENOSPC: no space left on device');
        });
        server.dropNextReply(/GET \/media/);
        await pressButton('Save to phone');

        await pressButton('Retry');

        await screen.findByText('All saved');
        expect(services.photoLibrary.savedUris).toHaveLength(3);
    });

    test('a cancelled run can be resumed', async () => {
        const { server, services } = await openDownloadScreen();
        server.setMode({ type: 'slow', delayMs: 60_000 }, /GET \/media/);
        await pressButton('Save to phone');
        await pressButton('Cancel');
        await screen.findByText('Stopped');
        server.setMode({ type: 'normal' });

        await pressButton('Carry on');

        await screen.findByText('All saved');
        expect(services.photoLibrary.savedUris).toHaveLength(3);
    });

    test('saves nothing twice after a restart', async () => {
        const { services, restart } = await openDownloadScreen();
        await pressButton('Save to phone');
        await screen.findByText('All saved');
        await restart();
        await pressText('Summer party');
        await pressButton('Event menu');
        await pressButton('Download all photos');

        await pressButton('Save to phone');

        await screen.findByText('Already saved');
        expect(services.photoLibrary.savedUris).toHaveLength(3);
    });

    test('explains a denied permission', async () => {
        const { services } = await openDownloadScreen();
        services.photoLibrary.permission.promptAnswer = 'denied';

        await pressButton('Save to phone');

        expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    });

    test('names a full disk as the cause', async () => {
        const { services } = await openDownloadScreen();
        services.disk.isFull = true;

        await pressButton('Save to phone');

        expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    });

    test('is disabled while offline', async () => {
        const { services } = await openDownloadScreen();

        act(() => services.networkStatus.setConnected(false));

        expect(screen.getByRole('button', { name: 'Save to phone' })).toBeDisabled();
    });
});

describe('the ZIP', () => {
    test('is shared as a file whose name cannot form a path', async () => {
        const { services } = await openDownloadScreen({ name: '../<b>Süß</b>' });

        await pressButton('Download as ZIP');

        await screen.findByText('Keep the memories');
        expect(services.sharing.sharedFiles).toEqual([
            { uri: 'file:///cache/downloads/Knipsfest-b-Süß-b.zip', mimeType: 'application/zip' },
        ]);
    });

    test('reports a failed download', async () => {
        const { server } = await openDownloadScreen();
        server.setMode({ type: 'refusing', status: 503 }, /archive/);

        await pressButton('Download as ZIP');

        expect(await screen.findByText(/The ZIP couldn’t be downloaded/)).toBeOnTheScreen();
    });
});

test('the expiry notice leads to the screen', async () => {
    const { server, event, openEvent } = createGuestPhone({ status: 'expiring' });
    server.addPhoto({ task: event.tasks[0] });
    await openEvent();

    await pressButton(/Photos are deleted in 2 days/);

    expect(await screen.findByText('Keep the memories')).toBeOnTheScreen();
});
