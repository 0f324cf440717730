import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
    addPhotoBy,
    createGalleryFixture,
    createGuestPhone,
    getCellLabels,
    openGallery,
    PHOTO_LIST_REQUEST,
    pressButton,
    pressText,
    scrollGrid,
    selectTab,
} from '../../../dev/testing';

/** The last rows of the first page. */
const PAGE_END_OFFSET = 1700;

test('shows the photos newest first', async () => {
    await openGallery(createGalleryFixture(3));

    await waitFor(() => expect(getCellLabels()).toEqual(['Photo by Guest 1', 'Photo by Guest 2', 'Photo by Guest 3']));
});

test('marks the own photo with "You"', async () => {
    const fixture = createGuestPhone();
    fixture.server.addPhoto({ task: fixture.event.tasks[0], author: fixture.user });

    await openGallery(fixture);

    expect(await screen.findByLabelText('Your photo')).toHaveTextContent('You');
});

test('shows the stars that the user gave', async () => {
    const fixture = createGalleryFixture(1);
    fixture.server.addRating({ photo: fixture.photos[0], rater: fixture.user, stars: 4 });

    await openGallery(fixture);

    expect(await screen.findByLabelText('Photo by Guest 1, 4 stars')).toHaveTextContent('4');
});

test('marks the winner after the end', async () => {
    const fixture = createGalleryFixture(2, createGuestPhone({ status: 'ended' }));
    fixture.server.addRating({ photo: fixture.photos[1] });
    await fixture.openEvent();
    await pressButton('Skip');

    await selectTab('Gallery');

    await waitFor(() => expect(getCellLabels()).toEqual(['Photo by Guest 1', 'Photo by Guest 2, Winner']));
});

test('a chip filters by its task', async () => {
    const fixture = createGalleryFixture(2);
    addPhotoBy(fixture, 'Marie', 1);
    await openGallery(fixture);

    fireEvent.press(await screen.findByRole('radio', { name: 'Best dance move' }));

    await waitFor(() => expect(getCellLabels()).toEqual(['Photo by Marie']));
});

test('an empty filter leads back to all photos', async () => {
    await openGallery(createGalleryFixture(1));
    fireEvent.press(await screen.findByRole('radio', { name: 'Best dance move' }));

    await pressButton('Show all photos');

    expect(await screen.findByLabelText('Photo by Guest 1')).toBeOnTheScreen();
});

test('an empty gallery says what to do', async () => {
    await openGallery(createGuestPhone());

    expect(await screen.findByText('Pick a task and take the very first one.')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
    const fixture = createGalleryFixture(1);
    fixture.server.setMode({ type: 'refusing', status: 409 }, PHOTO_LIST_REQUEST);
    await openGallery(fixture);
    await screen.findByText('That didn’t load');
    fixture.server.setMode({ type: 'normal' });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Photo by Guest 1')).toBeOnTheScreen();
});

test('pulling to refresh shows a photo that no live update announced', async () => {
    const fixture = createGalleryFixture(1);
    const { services } = await openGallery(fixture);
    await screen.findByLabelText('Photo by Guest 1');
    services.liveUpdates.isSocketDown = true;
    addPhotoBy(fixture, 'Marie');

    await act(() => screen.getByTestId('photo-grid').findByType(RefreshControl).props.onRefresh());

    expect(await screen.findByLabelText('Photo by Marie')).toBeOnTheScreen();
});

test('a failed next page can be retried', async () => {
    const fixture = createGalleryFixture(62);
    await openGallery(fixture);
    await screen.findByLabelText('Photo by Guest 1');
    fixture.server.setMode({ type: 'refusing', status: 409 }, PHOTO_LIST_REQUEST);
    scrollGrid(PAGE_END_OFFSET);
    await screen.findByText('More photos didn’t load.');
    fixture.server.setMode({ type: 'normal' });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Photo by Guest 61')).toBeOnTheScreen();
});

test('the task screen lists only the photos of other guests', async () => {
    const fixture = createGalleryFixture(1);
    fixture.server.addPhoto({ task: fixture.event.tasks[0], author: fixture.user });
    await fixture.openEvent();

    await pressText('The first dance');

    await screen.findByLabelText('Photo by Guest 1');
    expect(screen.getByText('From other guests · 1')).toBeOnTheScreen();
    expect(screen.queryByText('You')).toBeNull();
});

describe('a live update', () => {
    async function openScrolledGallery() {
        const fixture = createGalleryFixture(40);
        await openGallery(fixture);
        await screen.findByLabelText('Photo by Guest 1');
        scrollGrid(600);
        await screen.findByLabelText('Photo by Guest 33');
        return fixture;
    }

    test('shows a new photo at once while the gallery is at its top', async () => {
        const fixture = createGalleryFixture(1);
        await openGallery(fixture);
        await screen.findByLabelText('Photo by Guest 1');

        act(() => void addPhotoBy(fixture, 'Marie'));

        expect(await screen.findByLabelText('Photo by Marie')).toBeOnTheScreen();
    });

    test('leaves a scrolled gallery as it is, and offers "New photos"', async () => {
        const fixture = await openScrolledGallery();
        const labelsBefore = getCellLabels();

        act(() => void addPhotoBy(fixture, 'Marie'));

        await screen.findByText('New photos');
        expect(getCellLabels()).toEqual(labelsBefore);
    });

    test('is shown by pressing "New photos"', async () => {
        const fixture = await openScrolledGallery();
        act(() => void addPhotoBy(fixture, 'Marie'));

        await pressText('New photos');
        scrollGrid(0);

        expect(await screen.findByLabelText('Photo by Marie')).toBeOnTheScreen();
    });

    test('takes a removed photo out of a scrolled gallery', async () => {
        const fixture = await openScrolledGallery();

        act(() => fixture.server.removePhoto(fixture.photos[20]));

        await waitFor(() => expect(getCellLabels()).not.toContain('Photo by Guest 21'));
    });
});
