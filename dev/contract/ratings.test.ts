import { buildFieldRefusal, buildRefusal, describeContract, END_HOUR, getIds } from './support';

describeContract((scenario) => {
    describe('rating', () => {
        test('a second rating replaces the first, and the average stays hidden', async () => {
            const { guest, event } = await scenario.createEvent();
            const photo = await scenario.addRatedPhoto(event, []);
            await guest.put(`/photos/${photo.id}/rating`, { stars: 2 });

            const { body } = await guest.put(`/photos/${photo.id}/rating`, { stars: 4 });

            expect(body).toMatchObject({ callerStars: 4, ratingCount: 1, avgRating: null });
        });

        test.each([0, 6, 2.5])('%d stars are refused', async (stars) => {
            const { guest, event } = await scenario.createEvent();
            const photo = await scenario.addRatedPhoto(event, []);

            expect(await guest.put(`/photos/${photo.id}/rating`, { stars })).toMatchObject(buildFieldRefusal('stars'));
        });

        test('the author is refused', async () => {
            const { guest, task } = await scenario.createEvent();
            const photo = await scenario.addPhoto(guest, task);

            const reply = await guest.put(`/photos/${photo.id}/rating`, { stars: 5 });

            expect(reply).toMatchObject(buildRefusal(409, 'own_photo'));
        });

        test('ratings are locked after the end', async () => {
            const { guest, event } = await scenario.createEvent();
            const photo = await scenario.addRatedPhoto(event, []);
            await scenario.setClock(END_HOUR);

            const reply = await guest.put(`/photos/${photo.id}/rating`, { stars: 5 });

            expect(reply).toMatchObject(buildRefusal(409, 'ratings_locked'));
        });
    });

    describe('the rating queue', () => {
        test("omits the caller's own and rated photos", async () => {
            const { guest, event, task } = await scenario.createEvent();
            await scenario.addPhoto(guest, task);
            const ratedPhoto = await scenario.addRatedPhoto(event, []);
            await guest.put(`/photos/${ratedPhoto.id}/rating`, { stars: 3 });
            const unratedPhoto = await scenario.addRatedPhoto(event, []);

            const { body } = await guest.get(`/events/${event.id}/rating-queue`);

            expect(body).toMatchObject({ items: [{ id: unratedPhoto.id }], totalCount: 1 });
        });

        test('omits excluded photos but counts them', async () => {
            const { guest, event } = await scenario.createEvent();
            const photos = [await scenario.addRatedPhoto(event, []), await scenario.addRatedPhoto(event, [])];
            const query = photos.map(({ id }) => `excludedPhotoIds=${id}`).join('&');

            const { body } = await guest.get(`/events/${event.id}/rating-queue?${query}`);

            expect(body).toEqual({ items: [], totalCount: 2 });
        });

        test('is empty after the end', async () => {
            const { guest, event } = await scenario.createEvent();
            await scenario.addRatedPhoto(event, []);
            await scenario.setClock(END_HOUR);

            expect((await guest.get(`/events/${event.id}/rating-queue`)).body).toEqual({ items: [], totalCount: 0 });
        });
    });

    describe('winners', () => {
        async function createEndedEvent(...starsByPhoto: number[][]) {
            const arranged = await scenario.createEvent();
            const photos = [];
            for (const stars of starsByPhoto) photos.push(await scenario.addRatedPhoto(arranged.event, stars));
            await scenario.setClock(END_HOUR);
            return { ...arranged, photos, winnersPath: `/events/${arranged.event.id}/winners` };
        }

        test('are refused before the end', async () => {
            const { host, event } = await scenario.createEvent();

            expect(await host.get(`/events/${event.id}/winners`)).toMatchObject(buildRefusal(409, 'event_not_ended'));
        });

        test.each([
            { firstStars: [5], secondStars: [5, 4], winnerIndex: 1 },
            { firstStars: [4, 4], secondStars: [5], winnerIndex: 1 },
            { firstStars: [4, 4], secondStars: [4, 4, 4], winnerIndex: 1 },
            { firstStars: [4, 4], secondStars: [5, 3], winnerIndex: 0 },
        ])('of $firstStars and $secondStars, photo $winnerIndex wins', async (row) => {
            const { guest, photos, winnersPath } = await createEndedEvent(row.firstStars, row.secondStars);

            const { body } = await guest.get(winnersPath);

            expect(body.items[0].photo.id).toBe(photos[row.winnerIndex].id);
        });

        test('a result holds the true average and two runners-up', async () => {
            const { guest, task, photos, winnersPath } = await createEndedEvent([5, 4], [4], [3], [2]);

            const { body } = await guest.get(winnersPath);

            expect(body.items[0]).toMatchObject({
                taskId: task.id,
                status: 'winner',
                photo: { id: photos[0].id, isWinner: true, avgRating: 4.5 },
                avgRating: 4.5,
                ratingCount: 2,
                runnersUp: [
                    { rank: 2, photo: { id: photos[1].id }, avgRating: 4, ratingCount: 1 },
                    { rank: 3, photo: { id: photos[2].id }, avgRating: 3, ratingCount: 1 },
                ],
            });
        });

        test('a task without a rated photo has no winner', async () => {
            const { guest, task, winnersPath } = await createEndedEvent([]);

            const { body } = await guest.get(winnersPath);

            expect(body.items[0]).toEqual({
                taskId: task.id,
                status: 'no_winner',
                photo: null,
                avgRating: null,
                ratingCount: 0,
                runnersUp: [],
            });
        });

        test('a removed winner is not succeeded', async () => {
            const { host, photos, winnersPath } = await createEndedEvent([5], [3]);

            await host.delete(`/photos/${photos[0].id}`);

            expect((await host.get(winnersPath)).body.items[0]).toMatchObject({
                status: 'removed',
                photo: null,
                avgRating: null,
                ratingCount: 0,
                runnersUp: [{ rank: 2 }],
            });
        });

        test('the leaderboard counts wins', async () => {
            const { guest, photos, winnersPath } = await createEndedEvent([5], [3]);

            const { body } = await guest.get(winnersPath);

            expect(body.leaderboard).toEqual([
                { rank: 1, membershipId: photos[0].authorMembershipId, displayName: 'Guest', winCount: 1 },
            ]);
        });

        test('the event names the winner and shows it as the cover', async () => {
            const { guest, event, photos } = await createEndedEvent([5], [3]);

            const { body } = await guest.get(`/events/${event.id}`);

            expect([body.tasks[0].winnerPhotoId, body.coverPhoto.id]).toEqual([photos[0].id, photos[0].id]);
        });

        test('the photo list can select the winners', async () => {
            const { guest, event, photos } = await createEndedEvent([5], [3]);

            const { body } = await guest.get(`/events/${event.id}/photos?selection=winners`);

            expect(getIds(body.items)).toEqual([photos[0].id]);
        });
    });
});
