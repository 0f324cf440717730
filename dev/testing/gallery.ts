import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { InMemoryServer } from '../InMemoryServer';
import type { EventOptions } from '../InMemoryServer/fixtures';
import type { EventRecord, PhotoRecord, UserRecord } from '../InMemoryServer/records';
import { renderApp, type RenderedApp } from './renderApp';

const GRID_SIZE = { width: 390, height: 844 };

export interface GalleryFixture {
    server: InMemoryServer;
    /** The guest "Jil". */
    user: UserRecord;
    event: EventRecord;
    /** In gallery order, by "Guest 1", "Guest 2" and so on, all for the first task. */
    photos: PhotoRecord[];
}

export function createGalleryFixture(photoCount: number, eventOptions: EventOptions = {}): GalleryFixture {
    const server = new InMemoryServer();
    const user = server.createUser();
    const event = server.createEvent({ guests: [user], ...eventOptions });
    const photos = Array.from({ length: photoCount }, (_photo, index) =>
        addPhotoBy({ server, event }, `Guest ${photoCount - index}`),
    );
    return { server, user, event, photos: photos.reverse() };
}

export function addPhotoBy(
    { server, event }: Pick<GalleryFixture, 'server' | 'event'>,
    nickname: string,
    taskIndex = 0,
): PhotoRecord {
    const task = event.tasks[taskIndex];
    if (!task) {
        throw new Error(`The event has no task at taskIndex ${taskIndex}`);
    }
    return server.addPhoto({ task, author: server.createUser({ nickname }) });
}

export async function openEvent({ server, user, event }: GalleryFixture): Promise<RenderedApp> {
    const app = await renderApp({ server, token: user.token });
    fireEvent.press(await screen.findByText(event.name));
    return app;
}

export async function selectGalleryTab(): Promise<void> {
    fireEvent.press(await screen.findByRole('tab', { name: 'Gallery' }));
}

export async function openGallery(fixture: GalleryFixture): Promise<RenderedApp> {
    const app = await openEvent(fixture);
    await selectGalleryTab();
    return app;
}

/** Returns the labels of the mounted cells. */
export function getCellLabels(): string[] {
    return screen
        .queryAllByLabelText(/^(Photo by|Your photo)/)
        .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

export function scrollGrid(offset: number): void {
    fireEvent.scroll(screen.getByTestId('photo-grid'), {
        nativeEvent: { contentOffset: { x: 0, y: offset }, layoutMeasurement: GRID_SIZE, contentSize: GRID_SIZE },
    });
}

/** Returns the mounted images of one variant, in the order of mounting. */
export function getImages(variant: 'thumbnail' | 'medium' | 'original', photo?: PhotoRecord) {
    return screen.UNSAFE_queryAllByType(Image).filter(({ props }) => {
        const cacheKey: string = props.source?.cacheKey ?? '';
        return cacheKey.endsWith(`${photo?.id ?? ''}-${variant}`);
    });
}

/** Opens the viewer on the gallery cell with `label`. */
export async function openViewer(fixture: GalleryFixture, label = 'Photo by Guest 1'): Promise<RenderedApp> {
    const app = await openGallery(fixture);
    fireEvent.press(await screen.findByLabelText(label));
    await screen.findByRole('button', { name: 'Download' });
    return app;
}

export function pressStars(name: string): void {
    fireEvent.press(screen.getByRole('radio', { name }));
}
