import { act, screen } from '@testing-library/react-native';

import {
    advanceAppTime,
    createGalleryFixture,
    createGuestPhone,
    getCellLabels,
    openViewer,
    PHOTO_LIST_REQUEST,
    pressButton,
    pressStars,
    pressText,
    setAppState,
    takePhoto,
    type Phone,
} from '../../../dev/testing';
import { QUERY_CACHE_STORAGE_KEY } from '../../api/queryPersistence';
import { SECOND_MS } from '../../utils/duration';
import { MAX_FIRST_REFRESH_DELAY_MS } from '../liveUpdates/RefreshScheduler';

const EVENT_LIST_REQUEST = /^GET \/events$/;
const REPLY_DELAY_MS = 8 * SECOND_MS;

/** Makes the screen in front refresh. The matching request is answered at once, and its reply arrives late. */
async function startDelayedRefresh({ server, services }: Phone, requestPattern: RegExp) {
    await advanceAppTime(0);
    server.delayNextReply(requestPattern, REPLY_DELAY_MS);
    act(() => services.liveUpdates.reportReconnect());
    await advanceAppTime(MAX_FIRST_REFRESH_DELAY_MS);
}

describe('a late reply of the event list', () => {
    test('does not restore an event that the guest has lost', async () => {
        const phone = createGuestPhone();
        const { server, services, event, user } = phone;
        await phone.launchApp();
        await startDelayedRefresh(phone, EVENT_LIST_REQUEST);
        await pressText(event.name);

        act(() => server.removeMember(event, user));
        await advanceAppTime(REPLY_DELAY_MS);
        await setAppState('background');

        expect(services.keyValueStorage.get(QUERY_CACHE_STORAGE_KEY)).not.toContain(event.joinCode);
    });

    test('does not drop an event that was joined during the launch', async () => {
        const { server, services, launchApp } = createGuestPhone();
        const joinedEvent = server.createEvent({ name: 'Summer party' });
        services.localNotifications.permission.status = 'granted';
        services.liveUpdates.isSocketDown = true;
        server.delayNextReply(EVENT_LIST_REQUEST, REPLY_DELAY_MS);
        await launchApp();
        await advanceAppTime(0);

        act(() => services.links.openLink(`photochallenge://join/${joinedEvent.joinCode}`));
        await advanceAppTime(REPLY_DELAY_MS + SECOND_MS);

        expect(services.localNotifications.scheduled.map(({ id }) => id)).toContain(`winners-${joinedEvent.id}`);
    });

    test('does not hide a photo that has been uploaded since', async () => {
        const phone = createGuestPhone();
        await phone.launchApp();
        await startDelayedRefresh(phone, EVENT_LIST_REQUEST);
        phone.services.liveUpdates.isSocketDown = true;
        await pressText(phone.event.name);

        await takePhoto();
        await advanceAppTime(REPLY_DELAY_MS);

        expect(screen.getByText('1 of 3 done')).toBeOnTheScreen();
    });
});

describe('a late reply of the gallery', () => {
    async function openViewerDuringRefresh() {
        const fixture = createGalleryFixture(2);
        await openViewer(fixture);
        await startDelayedRefresh(fixture, PHOTO_LIST_REQUEST);
        fixture.services.liveUpdates.isSocketDown = true;
    }

    test('does not undo a rating', async () => {
        await openViewerDuringRefresh();

        pressStars('4 stars');
        await advanceAppTime(REPLY_DELAY_MS);

        expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
    });

    test('does not show a hidden member again', async () => {
        await openViewerDuringRefresh();

        await pressButton('Photo options');
        await pressButton('Hide photos by Guest 1');
        await pressButton('Hide photos');
        await advanceAppTime(REPLY_DELAY_MS);
        await pressButton('Close');
        await advanceAppTime(SECOND_MS);

        expect(getCellLabels()).toEqual(['Photo by Guest 2']);
    });
});
