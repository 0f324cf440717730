import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
    createGalleryFixture,
    createGuestPhone,
    jumpClocks,
    openGallery,
    PHOTO_LIST_REQUEST,
    pressButton,
} from '../../../dev/testing';
import { MINUTE_MS } from '../../utils/duration';

const PHOTO_REQUEST = /^GET \/photos\//;

function getCell() {
    return screen.getByLabelText('Photo by Guest 1');
}

function getCellImage() {
    return within(getCell()).UNSAFE_queryByType(Image);
}

function getImageUris() {
    return screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
}

function hasFailed() {
    return within(getCell()).queryByTestId('photo-load-failure', { includeHiddenElements: true }) !== null;
}

async function reportImageError() {
    await act(async () => void getCellImage().props.onError({ error: 'HTTP 410' }));
}

async function openLoadedGallery(photoCount = 1) {
    const fixture = createGalleryFixture(photoCount);
    const app = await openGallery(fixture);
    await screen.findByLabelText('Photo by Guest 1');
    app.services.liveUpdates.isSocketDown = true;
    fixture.server.requests.length = 0;
    return { ...fixture, ...app };
}

test('a URL is renewed shortly before it expires, under the same cache key', async () => {
    await openLoadedGallery();
    const { source } = getCellImage().props;

    jumpClocks(57 * MINUTE_MS);

    await waitFor(() => expect(getCellImage().props.source.uri).not.toBe(source.uri));
    expect(getCellImage().props.source.cacheKey).toBe(source.cacheKey);
});

test('a screen of expiring thumbnails is renewed with one request', async () => {
    const { server } = await openLoadedGallery(20);
    const { uri } = getCellImage().props.source;

    jumpClocks(57 * MINUTE_MS);

    await waitFor(() => expect(getCellImage().props.source.uri).not.toBe(uri));
    expect(server.findRequests(PHOTO_LIST_REQUEST)).toHaveLength(1);
    expect(server.findRequests(PHOTO_REQUEST)).toHaveLength(0);
});

test('the URL of a winning photo is renewed without any gallery', async () => {
    const fixture = createGalleryFixture(1, createGuestPhone({ status: 'ended' }));
    fixture.server.addRating({ photo: fixture.photos[0] });
    await fixture.openEvent();
    await pressButton('Skip');
    await screen.findByText('The results are in');
    const [oldUri] = getImageUris();

    jumpClocks(57 * MINUTE_MS);

    await waitFor(() => expect(getImageUris()).not.toContain(oldUri));
});

test('an expired URL still reaches the image cache while offline', async () => {
    const { services } = await openLoadedGallery();
    const { source } = getCellImage().props;
    jumpClocks(120 * MINUTE_MS);

    act(() => services.networkStatus.setConnected(false));

    await screen.findByText('Offline – showing saved data');
    expect(getCellImage().props.source).toEqual(source);
});

test('an image error renews the URL and loads the image again', async () => {
    const { server } = await openLoadedGallery();

    await reportImageError();

    await waitFor(() => expect(getCellImage()).not.toBeNull());
    expect(server.findRequests(PHOTO_LIST_REQUEST)).toHaveLength(1);
});

test('a second error shows the failed state and makes no further request', async () => {
    const { server } = await openLoadedGallery();
    await reportImageError();
    await waitFor(() => expect(getCellImage()).not.toBeNull());

    await reportImageError();

    expect(hasFailed()).toBe(true);
    expect(server.findRequests(PHOTO_LIST_REQUEST)).toHaveLength(1);
});

test('an image that failed offline loads again after reconnecting', async () => {
    const { services } = await openLoadedGallery();
    act(() => services.networkStatus.setConnected(false));
    await reportImageError();
    expect(hasFailed()).toBe(true);

    act(() => services.networkStatus.setConnected(true));

    await waitFor(() => expect(getCellImage()).not.toBeNull());
});

test('a photo leaves the gallery when its image fails because it was removed', async () => {
    const { server, photos } = await openLoadedGallery(2);
    server.removePhoto(photos[0]);

    await reportImageError();

    await waitFor(() => expect(screen.queryByLabelText('Photo by Guest 1')).toBeNull());
});
