import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import {
    addPhotoBy,
    createGalleryFixture,
    createGuestPhone,
    createHostPhone,
    getImages,
    openGallery,
    openViewer,
    pressButton,
    pressText,
    swipeToPage,
} from '../../dev/testing';

async function selectMenuItem(name) {
    await pressButton('Photo options');
    await pressButton(name);
}

function getFirstZoom() {
    return screen.UNSAFE_getAllByType(ResumableZoom)[0];
}

describe('paging', () => {
    test('opens on the pressed photo, with its task and position', async () => {
        await openViewer(createGalleryFixture(3), 'Photo by Guest 2');

        expect(screen.getByText('Guest 2')).toBeOnTheScreen();
        expect(screen.getByRole('heading', { name: 'The first dance' })).toBeOnTheScreen();
        expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    });

    test('a swipe shows the next photo', async () => {
        await openViewer(createGalleryFixture(3));

        swipeToPage(1);

        expect(screen.getByText('Guest 2')).toBeOnTheScreen();
    });

    test.each([
        ['Previous photo', 'Photo by Guest 1'],
        ['Next photo', 'Photo by Guest 3'],
    ])('the accessibility action "%s" shows "%s"', async (actionName, expectedLabel) => {
        await openViewer(createGalleryFixture(3), 'Photo by Guest 2');

        fireEvent(screen.getByRole('img'), 'accessibilityAction', { nativeEvent: { actionName } });

        expect(screen.getByRole('img', { name: expectedLabel })).toBeOnTheScreen();
    });

    test('continues into the next page of the gallery', async () => {
        await openViewer(createGalleryFixture(62));

        swipeToPage(25);
        swipeToPage(50);
        await waitFor(() => expect(screen.getByTestId('pager').children).toHaveLength(35));
        swipeToPage(34);
        await waitFor(() => expect(screen.getByTestId('pager').children).toHaveLength(28));
        swipeToPage(27);

        expect(screen.getByText('Guest 62')).toBeOnTheScreen();
    });

    test('stays on its photo when a new one arrives', async () => {
        const fixture = createGalleryFixture(3);
        await openViewer(fixture, 'Photo by Guest 2');

        act(() => void addPhotoBy(fixture, 'Marie'));

        await screen.findByText('All · 4', { includeHiddenElements: true });
        expect(screen.getByRole('img', { name: 'Photo by Guest 2' })).toBeOnTheScreen();
    });

    test('stays on its photo when the one before it is removed', async () => {
        const fixture = createGalleryFixture(3);
        await openViewer(fixture, 'Photo by Guest 2');

        act(() => fixture.server.removePhoto(fixture.photos[0]));

        await screen.findByText('1 of 2');
        expect(screen.getByRole('img', { name: 'Photo by Guest 2' })).toBeOnTheScreen();
    });

    test('says so when its only photo is removed', async () => {
        const fixture = createGalleryFixture(1);
        await openViewer(fixture);

        act(() => fixture.server.removePhoto(fixture.photos[0]));

        expect(await screen.findByText('This photo is no longer available.')).toBeOnTheScreen();
    });
});

describe('gestures', () => {
    test('a tap hides the controls', async () => {
        await openViewer(createGalleryFixture(1));

        act(() => getFirstZoom().props.onTap());

        expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
    });

    test('zooming disables paging', async () => {
        await openViewer(createGalleryFixture(2));
        act(() => getFirstZoom().props.onPinchStart());

        swipeToPage(1);

        expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    });

    test('the original is loaded only once the photo is zoomed', async () => {
        await openViewer(createGalleryFixture(2));
        expect(getImages('original')).toHaveLength(0);

        act(() => getFirstZoom().props.onPinchStart());

        expect(getImages('original')).toHaveLength(1);
    });
});

describe('sharing and saving', () => {
    test('Share passes a named JPEG file', async () => {
        const { services } = await openViewer(createGalleryFixture(1));

        await pressButton('Share');

        await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
        expect(services.sharing.sharedFiles[0]).toEqual({
            uri: expect.stringMatching(/^file:.*\/The-first-dance_Guest-1_\w{8}\.jpg$/),
            mimeType: 'image/jpeg',
        });
    });

    test('Download saves a named JPEG file and confirms it', async () => {
        const { services } = await openViewer(createGalleryFixture(1));

        await pressButton('Download');

        await screen.findByText('Saved to your photos');
        expect(services.photoLibrary.savedUris).toEqual([expect.stringMatching(/The-first-dance_Guest-1_\w{8}\.jpg$/)]);
    });

    test('the library permission is asked for only when Download is pressed', async () => {
        const { services } = await openViewer(createGalleryFixture(1));
        expect(services.photoLibrary.permission.promptCount).toBe(0);

        await pressButton('Download');

        await screen.findByText('Saved to your photos');
        expect(services.photoLibrary.permission.promptCount).toBe(1);
    });

    test('a denied permission leads to the settings', async () => {
        const { services } = await openViewer(createGalleryFixture(1));
        services.photoLibrary.permission.promptAnswer = 'denied';
        await pressButton('Download');

        await pressButton('Open settings');

        await waitFor(() => expect(services.systemSettings.openCount).toBe(1));
    });

    test('a failed save is reported', async () => {
        const { services } = await openViewer(createGalleryFixture(1));
        jest.spyOn(services.photoLibrary, 'savePhoto').mockRejectedValue(new Error('No space left on device'));

        await pressButton('Download');

        expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    });
});

describe('the menu', () => {
    test('offers a guest no "Remove photo"', async () => {
        await openViewer(createGalleryFixture(1));

        await pressButton('Photo options');

        await screen.findByRole('button', { name: 'Report photo' });
        expect(screen.queryByText('Remove photo')).toBeNull();
    });

    test('lets the host remove a photo, and then shows the next one', async () => {
        const fixture = createGalleryFixture(2, createHostPhone());
        await openViewer(fixture);
        await selectMenuItem('Remove photo');
        await screen.findByText('Remove this photo?');

        await pressButton('Remove photo');

        await screen.findByText('Guest 2');
        expect(fixture.photos.map(({ isRemoved }) => isRemoved)).toEqual([true, false]);
    });

    test('closes the viewer when hiding a member leaves no photo', async () => {
        const fixture = createGalleryFixture(1);
        fixture.server.addPhoto({ task: fixture.event.tasks[1], author: fixture.photos[0].author.user });
        await openGallery(fixture);
        fireEvent.press((await screen.findAllByLabelText('Photo by Guest 1'))[0]);
        await selectMenuItem('Hide photos by Guest 1');

        await pressButton('Hide photos');

        expect(await screen.findByRole('tab', { name: 'Gallery' })).toBeOnTheScreen();
    });

    test('does not remove the next photo when the confirmed one has just disappeared', async () => {
        const fixture = createGalleryFixture(2, createHostPhone());
        await openViewer(fixture);
        await selectMenuItem('Remove photo');
        await screen.findByText('Remove this photo?');
        act(() => fixture.server.removePhoto(fixture.photos[0]));
        await screen.findByText('Guest 2', { includeHiddenElements: true });

        await pressButton('Remove photo');

        await screen.findByText('Photo removed for everyone');
        expect(fixture.photos[1].isRemoved).toBe(false);
    });
});

test('the own photo of a task opens offline', async () => {
    const fixture = createGuestPhone();
    fixture.server.addPhoto({ task: fixture.event.tasks[0], author: fixture.user, stars: [5, 3] });
    const { services } = await fixture.openEvent();
    await pressText('The first dance');
    act(() => services.networkStatus.setConnected(false));

    await pressButton(/your photo/i);

    expect(await screen.findByRole('img', { name: 'Your photo' })).toBeOnTheScreen();
});
