import { savePhotos } from './savePhotos';

function createOptions(pages, overrides = {}) {
    return {
        fetchPage: jest.fn(async (cursor = '0') => {
            const index = Number(cursor);
            return {
                items: pages[index].map((id) => ({ id })),
                nextCursor: index + 1 < pages.length ? String(index + 1) : null,
            };
        }),
        isSaved: () => false,
        savePhoto: jest.fn(async () => {}),
        onProgress: jest.fn(),
        signal: new AbortController().signal,
        ...overrides,
    };
}

function getAttemptedIds(options) {
    return options.savePhoto.mock.calls.map(([photo]) => photo.id);
}

test('saves the photos of every page', async () => {
    const options = createOptions([['a', 'b'], ['c']]);

    await savePhotos(options);

    expect(getAttemptedIds(options)).toEqual(['a', 'b', 'c']);
});

test('counts a photo that was saved earlier without adding it', async () => {
    const options = createOptions([['a', 'b']], { isSaved: ({ id }) => id === 'a' });

    await savePhotos(options);

    expect(options.onProgress).toHaveBeenLastCalledWith({ savedCount: 2, addedCount: 1 });
});

test('continues after one photo fails', async () => {
    const options = createOptions([['a', 'b']]);
    options.savePhoto.mockRejectedValueOnce(new Error('download failed'));

    const outcome = await savePhotos(options);

    expect([outcome, getAttemptedIds(options)]).toEqual(['failed', ['a', 'b']]);
});

test('stops after three failures in a row', async () => {
    const options = createOptions([['a', 'b', 'c', 'd'], ['e']]);
    options.savePhoto.mockRejectedValue(new Error('download failed'));

    await savePhotos(options);

    expect(getAttemptedIds(options)).toEqual(['a', 'b', 'c']);
});

test('saves nothing further once cancelled', async () => {
    const controller = new AbortController();
    const options = createOptions([['a', 'b'], ['c']], {
        signal: controller.signal,
        onProgress: () => controller.abort(),
    });

    const outcome = await savePhotos(options);

    expect([outcome, getAttemptedIds(options)]).toEqual(['cancelled', ['a']]);
});
