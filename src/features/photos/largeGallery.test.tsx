import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
    addPhotoBy,
    advanceAppTime,
    createGuestPhone,
    getCellLabels,
    openGallery,
    PHOTO_LIST_REQUEST,
    pressText,
    scrollGrid,
    selectTab,
    trackRenders,
} from '../../../dev/testing';
import { SECOND_MS } from '../../utils/duration';
import { PhotoImage } from './PhotoImage';
import { PHOTO_PAGE_SIZE } from './photoListQueries';

const ROW_HEIGHT = 130;
const PAGE_HEIGHT = (PHOTO_PAGE_SIZE / 3) * ROW_HEIGHT;

/** 300 guests with a photo for each of 30 tasks. */
function createLargeFixture() {
    const tasks = Array.from({ length: 30 }, (_task, index) => ({ title: `Task ${index + 1}` }));
    const fixture = createGuestPhone({ tasks });
    const { server, event } = fixture;
    const authors = Array.from({ length: 300 }, (_user, index) =>
        server.createUser({ nickname: `Guest ${300 - index}` }),
    );
    const photos = event.tasks.flatMap((task) => authors.map((author) => server.addPhoto({ task, author })));
    return { ...fixture, photos: photos.reverse() };
}

async function openLargeGallery({ pageCount }) {
    const fixture = createLargeFixture();
    const { services } = await openGallery(fixture);
    await screen.findByLabelText('Photo by Guest 1');
    for (let loadedPageCount = 1; loadedPageCount < pageCount; loadedPageCount++) {
        scrollGrid(loadedPageCount * PAGE_HEIGHT - 5 * ROW_HEIGHT);
        await screen.findByLabelText(`Photo by Guest ${loadedPageCount * PHOTO_PAGE_SIZE + 1}`);
    }
    return { ...fixture, services };
}

/** Returns a function that counts the grid's cells which have re-rendered since this call. */
function trackCellRenders(): () => number {
    const cellImages = screen.getByTestId('photo-grid').findAllByType(PhotoImage);
    const getRerenderedElements = trackRenders();
    return () => getRerenderedElements().filter((element) => cellImages.includes(element)).length;
}

describe('with 9,000 photos', () => {
    test('fewer than 60 cells are mounted after scrolling through four pages', async () => {
        await openLargeGallery({ pageCount: 4 });

        expect(getCellLabels().length).toBeLessThan(60);
    });

    test('a live update requests one page, although four are loaded', async () => {
        const fixture = await openLargeGallery({ pageCount: 4 });
        fixture.server.requests.length = 0;

        act(() => void addPhotoBy(fixture, 'Marie'));

        await screen.findByText('New photos');
        expect(fixture.server.findRequests(PHOTO_LIST_REQUEST)).toHaveLength(1);
    });

    test('the viewer mounts the selected photo and its two neighbours', async () => {
        await openLargeGallery({ pageCount: 2 });

        fireEvent.press(screen.getByLabelText('Photo by Guest 61'));

        await screen.findByText('61 of 9,000');
        const images = screen.getByTestId('pager').findAllByType(Image);
        expect(new Set(images.map(({ props }) => props.recyclingKey)).size).toBe(3);
    });

    test('opening the viewer requests no page, although four are loaded', async () => {
        const { server } = await openLargeGallery({ pageCount: 4 });
        server.requests.length = 0;

        fireEvent.press(screen.getByLabelText('Photo by Guest 181'));

        await screen.findByText('181 of 9,000');
        await advanceAppTime(SECOND_MS);
        expect(server.findRequests(PHOTO_LIST_REQUEST)).toHaveLength(0);
    });

    test('opening the viewer re-renders no cell', async () => {
        await openLargeGallery({ pageCount: 4 });
        const countRerenderedCells = trackCellRenders();

        fireEvent.press(screen.getByLabelText('Photo by Guest 181'));

        await screen.findByText('181 of 9,000');
        expect(countRerenderedCells()).toBe(0);
    });

    test('opening the rating queue re-renders no cell', async () => {
        await openLargeGallery({ pageCount: 4 });
        const countRerenderedCells = trackCellRenders();
        await selectTab('Tasks');

        await pressText('Rate photos');

        await screen.findByText('1 of 9,000');
        expect(countRerenderedCells()).toBe(0);
    });

    test('a change of tab re-renders no filter chip', async () => {
        await openLargeGallery({ pageCount: 1 });
        const getRerenderedElements = trackRenders();

        await selectTab('Tasks');

        const roles = getRerenderedElements().map(({ props }) => props.role);
        expect(roles).toContain('tab');
        expect(roles).not.toContain('radio');
    });

    test('one rating renders only that photo again, in the grid and in the viewer', async () => {
        const { photos, services } = await openLargeGallery({ pageCount: 1 });
        services.liveUpdates.isSocketDown = true;
        fireEvent.press(screen.getByLabelText('Photo by Guest 10'));
        const stars = await screen.findByRole('radio', { name: '4 stars' });
        const renderImage = jest.spyOn(Image.prototype, 'render');

        fireEvent.press(stars);

        // A photo prop has the stars once the server has confirmed them.
        await waitFor(() =>
            expect(screen.root.findAll(({ props }) => props.photo?.callerStars === 4).length).toBeGreaterThan(0),
        );
        const renderedPhotoIds = renderImage.mock.contexts.map(({ props }) => props.recyclingKey);
        expect(new Set(renderedPhotoIds)).toEqual(new Set([photos[9].id]));
    });
});
