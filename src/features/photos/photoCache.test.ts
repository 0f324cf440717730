import { QueryClient } from '@tanstack/react-query';

import { EVENT_LIST_KEY, getEventKey } from '../../api/queryKeys';
import { findCachedPhoto, patchCachedPhotos, removeCachedPhotos, storeUploadedPhoto } from './photoCache';
import { getPhotoListKey } from './photoKeys';
import { createPhotoList, getListedPhotos } from './photoList';

const LIST_KEY = getPhotoListKey('event', undefined);
const DETAIL_KEY = getEventKey('event', 'detail');
const WINNERS_KEY = getEventKey('event', 'winners');

function createPhoto(id, fields) {
    return { id, eventId: 'event', taskId: 'task', status: 'ready', isOwn: false, urlsExpireAt: 'old', ...fields };
}

function createCache(...entries) {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    entries.forEach(([queryKey, data]) => queryClient.setQueryData(queryKey, data));
    return queryClient;
}

function getListedIds(queryClient) {
    return getListedPhotos(queryClient.getQueryData(LIST_KEY)).map(({ id }) => id);
}

const renewal = new Map([['a', { urlsExpireAt: 'new' }]]);

test('a patch reaches the copies in the event, the winners and the event list', () => {
    const photo = createPhoto('a');
    const queryClient = createCache(
        [DETAIL_KEY, { tasks: [{ ownPhoto: photo }] }],
        [WINNERS_KEY, { items: [{ runnersUp: [{ photo }] }] }],
        [EVENT_LIST_KEY, [{ coverPhoto: photo }]],
    );

    patchCachedPhotos(queryClient, 'event', renewal);

    expect(queryClient.getQueryData(DETAIL_KEY).tasks[0].ownPhoto.urlsExpireAt).toBe('new');
    expect(queryClient.getQueryData(WINNERS_KEY).items[0].runnersUp[0].photo.urlsExpireAt).toBe('new');
    expect(queryClient.getQueryData(EVENT_LIST_KEY)[0].coverPhoto.urlsExpireAt).toBe('new');
});

test('a patch leaves an invalidated query invalidated', async () => {
    const queryClient = createCache([LIST_KEY, createPhotoList({ items: [createPhoto('a')] })]);
    await queryClient.invalidateQueries();

    patchCachedPhotos(queryClient, 'event', renewal);

    expect(queryClient.getQueryState(LIST_KEY).isInvalidated).toBe(true);
});

test('finds a photo that only the winners contain', () => {
    const photo = createPhoto('a');
    const queryClient = createCache([WINNERS_KEY, { items: [{ photo }] }]);

    expect(findCachedPhoto(queryClient, 'event', 'a')).toEqual(photo);
});

test('removing a photo takes it off the list', () => {
    const queryClient = createCache([LIST_KEY, createPhotoList({ items: [createPhoto('a'), createPhoto('b')] })]);

    removeCachedPhotos(queryClient, 'event', ['a']);

    expect(getListedIds(queryClient)).toEqual(['b']);
});

test('removing the cover photo takes it off the event', () => {
    const queryClient = createCache([EVENT_LIST_KEY, [{ id: 'event', coverPhoto: createPhoto('a') }]]);

    removeCachedPhotos(queryClient, 'event', ['a']);

    expect(queryClient.getQueryData(EVENT_LIST_KEY)).toEqual([{ id: 'event', coverPhoto: null }]);
});

test('removing a winning photo invalidates the winners', () => {
    const queryClient = createCache([WINNERS_KEY, { items: [{ photo: createPhoto('a') }] }]);

    removeCachedPhotos(queryClient, 'event', ['a']);

    expect(queryClient.getQueryState(WINNERS_KEY).isInvalidated).toBe(true);
});

test('an upload removes only the own photo of its task', () => {
    const items = [
        createPhoto('replaced', { isOwn: true }),
        createPhoto('otherTask', { isOwn: true, taskId: 'otherTask' }),
        createPhoto('otherAuthor'),
    ];
    const queryClient = createCache([LIST_KEY, createPhotoList({ items })]);

    storeUploadedPhoto(queryClient, createPhoto('new', { isOwn: true }));

    expect(getListedIds(queryClient)).toEqual(['otherTask', 'otherAuthor']);
});

test('the replay of a removed upload does not replace the own photo', () => {
    const queryClient = createCache([DETAIL_KEY, { tasks: [{ id: 'task', ownPhoto: createPhoto('current') }] }]);

    storeUploadedPhoto(queryClient, createPhoto('old', { isOwn: true, status: 'removed' }));

    expect(queryClient.getQueryData(DETAIL_KEY).tasks[0].ownPhoto.id).toBe('current');
});
