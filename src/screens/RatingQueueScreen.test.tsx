import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGalleryFixture, getImages, pressButton, pressStars, pressText, selectTab } from '../../dev/testing';

const QUEUE_REQUEST = /^GET \/events\/.*\/rating-queue$/;

async function openQueue(fixture) {
    const app = await fixture.openEvent();
    await pressText('Rate photos');
    await screen.findByRole('button', { name: 'Skip' });
    return app;
}

function skipPhotos(count) {
    for (let index = 0; index < count; index++) {
        fireEvent.press(screen.getByText('Skip'));
    }
}

/** The in-memory server serves unrated photos oldest first. */
function getQueueOrder({ photos }) {
    return [...photos].reverse();
}

describe('the entry points', () => {
    test('the Tasks tab says how many photos are waiting', async () => {
        await createGalleryFixture(12).openEvent();

        expect(await screen.findByText('12 are waiting for your stars')).toBeOnTheScreen();
    });

    test('the Winners tab opens the queue', async () => {
        await createGalleryFixture(2).openEvent();
        await selectTab('Winners');

        await pressButton('Rate 2 photos');

        expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
    });

    test('offline, the card gives the reason and is no button', async () => {
        const { services } = await createGalleryFixture(2).openEvent();
        await screen.findByRole('button', { name: /Rate photos/ });

        act(() => services.networkStatus.setConnected(false));

        expect(screen.getByText('You can rate again when you’re back online')).toBeOnTheScreen();
        expect(screen.queryByRole('button', { name: /Rate photos/ })).toBeNull();
    });

    test('the count is lower after rating', async () => {
        await openQueue(createGalleryFixture(3));
        pressStars('4 stars');
        await screen.findByText('2 of 3');

        await pressButton('Close');

        expect(await screen.findByText('2 are waiting for your stars')).toBeOnTheScreen();
    });
});

test('one tap rates the photo and advances', async () => {
    const fixture = createGalleryFixture(3);
    await openQueue(fixture);

    pressStars('4 stars');

    await screen.findByText('2 of 3');
    expect([...getQueueOrder(fixture)[0].starsByRater.values()]).toEqual([4]);
});

test('a quick correction advances only once', async () => {
    await openQueue(createGalleryFixture(3));

    pressStars('2 stars');
    pressStars('5 stars');

    await screen.findByText('2 of 3');
    await pressButton('Previous photo');
    expect(screen.getByRole('radio', { name: '5 stars' })).toBeChecked();
});

test('the next photo is loading before it is shown', async () => {
    const fixture = createGalleryFixture(3);

    await openQueue(fixture);

    expect(getImages('medium', getQueueOrder(fixture)[1])).toHaveLength(1);
});

test('skipping advances without rating', async () => {
    const fixture = createGalleryFixture(3);
    await openQueue(fixture);

    await pressButton('Skip');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    expect(fixture.server.findRequests(/^PUT/)).toEqual([]);
});

test('the next batch is there before the first one ends', async () => {
    const fixture = createGalleryFixture(12);
    await openQueue(fixture);

    skipPhotos(9);

    await waitFor(() => expect(getImages('medium', getQueueOrder(fixture)[10])).toHaveLength(1));
    expect(screen.getByText('10 of 12')).toBeOnTheScreen();
});

test('a batch that failed to load can be retried', async () => {
    const fixture = createGalleryFixture(12);
    await openQueue(fixture);
    fixture.server.setMode({ type: 'refusing', status: 503 }, QUEUE_REQUEST);
    skipPhotos(10);
    await screen.findByText('That didn’t load');
    fixture.server.setMode({ type: 'normal' });

    await pressButton('Retry');

    expect(await screen.findByText('11 of 12')).toBeOnTheScreen();
});

test('a live update does not reorder a running session', async () => {
    const fixture = createGalleryFixture(3);
    await openQueue(fixture);
    await pressButton('Skip');
    fixture.server.requests.length = 0;

    act(() => void fixture.server.addPhoto({ task: fixture.event.tasks[1] }));

    await waitFor(() => expect(fixture.server.findRequests(/^GET \/events\/[^/]+$/)).not.toEqual([]));
    expect(fixture.server.findRequests(QUEUE_REQUEST)).toEqual([]);
});

test('rating the last photo shows the finished state', async () => {
    await openQueue(createGalleryFixture(1));

    pressStars('5 stars');

    expect(await screen.findByText('All rated!')).toBeOnTheScreen();
});

test('skipped photos can be rated from the finished state', async () => {
    await openQueue(createGalleryFixture(2));
    skipPhotos(1);
    pressStars('5 stars');

    await pressButton('Rate skipped photos');

    expect(await screen.findByRole('img', { name: 'Photo by Guest 2' })).toBeOnTheScreen();
});

test('the end of the event stops the queue', async () => {
    const fixture = createGalleryFixture(3);
    await openQueue(fixture);
    fixture.server.setClock(fixture.event.endsAt);

    pressStars('5 stars');

    expect(await screen.findByRole('button', { name: 'See the winners' })).toBeOnTheScreen();
});
