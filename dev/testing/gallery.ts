import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import type { PhotoRecord } from '../InMemoryServer/records';
import { createGuestPhone, type Phone } from './phone';
import type { RenderedApp } from './renderApp';
import { selectTab } from './userActions';

const GRID_SIZE = { width: 390, height: 844 };

export interface GalleryFixture extends Phone {
    /** In gallery order, by "Guest 1", "Guest 2" and so on, all for the first task. */
    photos: PhotoRecord[];
}

export function createGalleryFixture(photoCount: number, phone = createGuestPhone()): GalleryFixture {
    const photos = Array.from({ length: photoCount }, (_photo, index) =>
        addPhotoBy(phone, `Guest ${photoCount - index}`),
    );
    return { ...phone, photos: photos.reverse() };
}

export function addPhotoBy({ server, event }: Phone, nickname: string, taskIndex = 0): PhotoRecord {
    const task = event.tasks[taskIndex];
    if (!task) {
        throw new Error(`The event has no task at taskIndex ${taskIndex}`);
    }
    return server.addPhoto({ task, author: server.createUser({ nickname }) });
}

export async function openGallery(phone: Phone): Promise<RenderedApp> {
    const app = await phone.openEvent();
    await selectTab('Gallery');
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
export async function openViewer(phone: Phone, label = 'Photo by Guest 1'): Promise<RenderedApp> {
    const app = await openGallery(phone);
    fireEvent.press(await screen.findByLabelText(label));
    await screen.findByRole('button', { name: 'Download' });
    return app;
}

export function pressStars(name: string): void {
    fireEvent.press(screen.getByRole('radio', { name }));
}
