import { QueryClient } from '@tanstack/react-query';

import { FakeDisk, FakeKeyValueStorage } from '../../dev/fakes/storage';
import { setAppState } from '../../dev/testing';
import {
    MAX_PERSISTED_CHARACTER_COUNT,
    restoreQueryCache,
    SAVE_DELAY_MS,
    startSavingQueryCache,
} from './queryPersistence';

function startSaving() {
    const disk = new FakeDisk();
    const storage = new FakeKeyValueStorage(disk);
    const queryClient = new QueryClient();
    startSavingQueryCache(queryClient, storage, 'owner');

    function restoreCache(ownerId = 'owner') {
        const restoredClient = new QueryClient();
        restoreQueryCache(restoredClient, storage, ownerId);
        return restoredClient;
    }

    function saveAndRestore(ownerId?: string) {
        jest.advanceTimersByTime(SAVE_DELAY_MS);
        return restoreCache(ownerId);
    }

    return { disk, queryClient, restoreCache, saveAndRestore, write: jest.spyOn(storage, 'set') };
}

function createList(pages: string[]) {
    return { pages, pageParams: pages.map((_page, index) => index) };
}

test('restored data is marked for a refetch', () => {
    const { queryClient, saveAndRestore } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);

    expect(saveAndRestore().getQueryState(['events'])).toMatchObject({ data: ['wedding'], isInvalidated: true });
});

test('another owner gets none of the data', () => {
    const { queryClient, saveAndRestore } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);

    expect(saveAndRestore('other').getQueryData(['events'])).toBeUndefined();
});

test('a hundred changes within the delay cause one write', () => {
    const { queryClient, write } = startSaving();

    for (let count = 0; count < 100; count += 1) {
        queryClient.setQueryData(['count'], count);
        jest.advanceTimersByTime(SAVE_DELAY_MS / 100);
    }

    expect(write).toHaveBeenCalledTimes(1);
});

test('an invalidation causes no write', async () => {
    const { queryClient, write } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);
    jest.advanceTimersByTime(SAVE_DELAY_MS);
    write.mockClear();

    await queryClient.invalidateQueries();
    jest.advanceTimersByTime(SAVE_DELAY_MS);

    expect(write).not.toHaveBeenCalled();
});

test('leaving the foreground saves at once', async () => {
    const { queryClient, restoreCache } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);

    await setAppState('background');

    expect(restoreCache().getQueryData(['events'])).toEqual(['wedding']);
});

test('a query keeps its saved data after a failed refetch', async () => {
    const { queryClient, saveAndRestore } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);

    await queryClient.prefetchQuery({ queryKey: ['events'], queryFn: () => Promise.reject(new Error('No reply')) });

    expect(saveAndRestore().getQueryData(['events'])).toEqual(['wedding']);
});

test('a removed query leaves the saved cache', () => {
    const { queryClient, saveAndRestore } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);
    jest.advanceTimersByTime(SAVE_DELAY_MS);

    queryClient.removeQueries();

    expect(saveAndRestore().getQueryData(['events'])).toBeUndefined();
});

test('a query can opt out', async () => {
    const { queryClient, saveAndRestore } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);

    await queryClient.prefetchQuery({ queryKey: ['reports'], queryFn: () => ['spam'], meta: { isPersisted: false } });

    expect(saveAndRestore().getQueryData(['reports'])).toBeUndefined();
});

test('only the first two pages of a list are saved', () => {
    const { queryClient, saveAndRestore } = startSaving();
    queryClient.setQueryData(['photos'], createList(['first', 'second', 'third']));

    expect(saveAndRestore().getQueryData(['photos'])).toEqual(createList(['first', 'second']));
});

test('past the size limit, the oldest list is left out and older events stay', () => {
    const { queryClient, saveAndRestore } = startSaving();
    const text = 'x'.repeat(MAX_PERSISTED_CHARACTER_COUNT * 0.4);
    queryClient.setQueryData(['events'], text, { updatedAt: 1 });
    queryClient.setQueryData(['olderList'], createList([text]), { updatedAt: 2 });
    queryClient.setQueryData(['newerList'], createList([text]), { updatedAt: 3 });

    const queries = saveAndRestore().getQueryCache().getAll();

    expect(queries.map(({ queryKey }) => queryKey)).toEqual([['events'], ['newerList']]);
});

test('a full disk leaves the previous cache', () => {
    const { disk, queryClient, saveAndRestore } = startSaving();
    queryClient.setQueryData(['events'], ['wedding']);
    jest.advanceTimersByTime(SAVE_DELAY_MS);
    disk.isFull = true;

    queryClient.setQueryData(['events'], ['birthday']);

    expect(saveAndRestore().getQueryData(['events'])).toEqual(['wedding']);
});
