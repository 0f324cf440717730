import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
    createGalleryFixture,
    createGuestPhone,
    openViewer,
    pressButton,
    pressStars,
    selectTab,
} from '../../../dev/testing';

const RATING_REQUEST = /^PUT \/photos\/.*\/rating$/;

function getStoredStars(photo) {
    return [...photo.starsByRater.values()];
}

test('stars show before the server has answered', async () => {
    const fixture = createGalleryFixture(1);
    await openViewer(fixture);
    let releaseRequests;
    const release = new Promise((resolve) => (releaseRequests = resolve));
    const sendRequest = fixture.server.fetch.bind(fixture.server);
    jest.spyOn(fixture.server, 'fetch').mockImplementation((request) => release.then(() => sendRequest(request)));

    pressStars('4 stars');

    await screen.findByRole('radio', { name: '4 stars', checked: true });
    expect(getStoredStars(fixture.photos[0])).toEqual([]);
    await act(async () => releaseRequests());
});

test('a rating is in the gallery after closing the viewer', async () => {
    const fixture = createGalleryFixture(1);
    await openViewer(fixture);
    pressStars('4 stars');
    await waitFor(() => expect(getStoredStars(fixture.photos[0])).toEqual([4]));

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Photo by Guest 1, 4 stars' })).toBeOnTheScreen();
});

test('a change of mind does not overtake the slow rating before it', async () => {
    const fixture = createGalleryFixture(1);
    const { server, photos } = fixture;
    await openViewer(fixture);
    const receivedStars = jest.spyOn(photos[0].starsByRater, 'set');
    server.setMode({ type: 'slow', delayMs: 1000 }, RATING_REQUEST);
    pressStars('2 stars');
    await waitFor(() => expect(server.findRequests(RATING_REQUEST)).toHaveLength(1));
    server.setMode({ type: 'normal' });

    pressStars('5 stars');

    await waitFor(() => expect(receivedStars).toHaveBeenCalledTimes(2));
    expect(receivedStars.mock.calls.map(([, stars]) => stars)).toEqual([2, 5]);
});

test('a refused rating rolls back to the previous stars, with a message', async () => {
    const fixture = createGalleryFixture(1);
    fixture.server.addRating({ photo: fixture.photos[0], rater: fixture.user, stars: 2 });
    await openViewer(fixture, 'Photo by Guest 1, 2 stars');
    fixture.server.setMode({ type: 'refusing', status: 409, errorCode: 'ratings_locked' }, RATING_REQUEST);

    pressStars('5 stars');

    await screen.findByText('Your rating wasn’t saved. The event has ended, so ratings are locked.');
    expect(await screen.findByRole('radio', { name: '2 stars', checked: true })).toBeOnTheScreen();
});

test('the stars are disabled offline, with the reason', async () => {
    const { services } = await openViewer(createGalleryFixture(1));

    act(() => services.networkStatus.setConnected(false));

    expect(screen.getByRole('radio', { name: '5 stars' })).toBeDisabled();
    expect(screen.getByText('You can rate again when you’re back online')).toBeOnTheScreen();
});

test('the own photo shows its rating count in place of the stars', async () => {
    const fixture = createGuestPhone();
    fixture.server.addPhoto({ task: fixture.event.tasks[0], author: fixture.user, stars: [5, 3] });

    await openViewer(fixture, 'Your photo');

    expect(screen.getByText('2 ratings')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
});

test('the rating count of the own photo follows live updates', async () => {
    const fixture = createGuestPhone();
    const photo = fixture.server.addPhoto({ task: fixture.event.tasks[0], author: fixture.user });
    await openViewer(fixture, 'Your photo');

    act(() => fixture.server.addRating({ photo }));

    expect(await screen.findByText('1 rating')).toBeOnTheScreen();
});

test('after the end the average shows in place of the stars', async () => {
    const fixture = createGuestPhone({ status: 'ended' });
    fixture.server.addPhoto({ task: fixture.event.tasks[0], stars: [5, 4] });
    await fixture.openEvent();
    await pressButton('Skip');
    await selectTab('Gallery');

    fireEvent.press(await screen.findByLabelText('Photo by Marie, Winner'));

    expect(await screen.findByLabelText('Average 4.5 stars')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
});

test('an open viewer shows the average when the event ends', async () => {
    const fixture = createGalleryFixture(1);
    fixture.server.addRating({ photo: fixture.photos[0], stars: 3 });
    await openViewer(fixture);
    fixture.server.setClock(fixture.event.endsAt);

    pressStars('5 stars');

    expect(await screen.findByLabelText('Average 3.0 stars')).toBeOnTheScreen();
});
