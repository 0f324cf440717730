import { act, screen } from '@testing-library/react-native';

import { advanceAppTime, createGuestPhone, pressButton, pressText, selectTab } from '../../../dev/testing';
import { HOUR_MS } from '../../utils/duration';
import { TEASER_DURATION_MS } from './RevealSequence';

function createEvent(options = { status: 'ended' }) {
    const phone = createGuestPhone(options);
    const { server, user, event } = phone;

    function addPhoto(taskIndex, nickname, stars) {
        return server.addPhoto({
            task: event.tasks[taskIndex],
            author: nickname === user.nickname ? user : server.createUser({ nickname }),
            stars,
        });
    }

    return { ...phone, addPhoto };
}

describe('before the end', () => {
    test('says when winners are revealed', async () => {
        await createEvent({ status: 'live' }).openEvent();

        await selectTab('Winners');

        expect(await screen.findByText('Winners are revealed when the event ends')).toBeOnTheScreen();
    });

    test('explains the rule for a single rating', async () => {
        await createEvent({ status: 'live' }).openEvent();
        await selectTab('Winners');

        await pressButton('How winners are picked');

        expect(await screen.findByText(/ranked half a star lower/)).toBeOnTheScreen();
    });

    test('the countdown turns into the reveal at the end, with the socket down', async () => {
        const { addPhoto, openEvent } = createEvent({ startsAt: Date.now() - HOUR_MS, endsAt: Date.now() + 10_000 });
        addPhoto(0, 'Marie', [5]);
        const { services } = await openEvent();
        services.liveUpdates.isSocketDown = true;
        await selectTab('Winners');
        await screen.findByRole('timer');

        await advanceAppTime(10_000);

        expect(await screen.findByText('And the winner is …')).toBeOnTheScreen();
    });
});

describe('the reveal', () => {
    test('hides the winner while it shows the task', async () => {
        const { addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5, 4]);

        await openEvent();

        await screen.findByText('And the winner is …');
        expect(screen.queryByText('Marie')).not.toBeOnTheScreen();
    });

    test('shows the winner after the task', async () => {
        const { addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5, 4]);
        await openEvent();
        await screen.findByText('And the winner is …');

        await advanceAppTime(TEASER_DURATION_MS);

        expect(screen.getByText('Marie')).toBeOnTheScreen();
    });

    test('passes over a task with no winner and ends on the results', async () => {
        const { addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5]);
        addPhoto(2, 'Tom', [4]);
        await openEvent();

        await pressButton('Show the winner');
        await pressButton('Next task');
        await pressButton('Show the winner');
        await pressButton('See all results');

        expect(await screen.findByText('The results are in')).toBeOnTheScreen();
    });

    test('does not open by itself a second time', async () => {
        const { event, addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5]);
        const { restart } = await openEvent();
        await pressButton('Skip');
        await restart();

        await pressText(event.name);

        await screen.findByText('The results are in');
        expect(screen.queryByRole('button', { name: 'Skip' })).not.toBeOnTheScreen();
    });

    test('can be replayed', async () => {
        const { addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5]);
        await openEvent();
        await pressButton('Skip');

        await pressButton('Replay the reveal');

        expect(await screen.findByText('And the winner is …')).toBeOnTheScreen();
    });
});

describe('the results', () => {
    test('a card has the nickname, the average and the rating count', async () => {
        const { addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5, 4]);
        await openEvent();

        await pressButton('Skip');

        expect(
            await screen.findByLabelText('The first dance: Marie wins with 4.5 stars from 2 ratings'),
        ).toBeOnTheScreen();
    });

    test('the own winning photo says "You won"', async () => {
        const { user, addPhoto, openEvent } = createEvent();
        addPhoto(0, user.nickname, [5]);
        await openEvent();

        await pressButton('Skip');

        expect(await screen.findByText('You won')).toBeOnTheScreen();
    });

    test('the photos ranked 2 and 3 follow the winner', async () => {
        const { addPhoto, openEvent } = createEvent();
        ['Marie', 'Tom', 'Ada', 'Ben'].forEach((nickname, index) => addPhoto(0, nickname, [5 - index, 5 - index]));
        await openEvent();

        await pressButton('Skip');

        const runnersUp = await screen.findAllByRole('button', { name: /^Rank/ });
        expect(runnersUp).toEqual([
            screen.getByLabelText('Rank 2: Tom with 4.0 stars'),
            screen.getByLabelText('Rank 3: Ada with 3.0 stars'),
        ]);
    });

    test('a task with no rated photo has no winner', async () => {
        const { addPhoto, openEvent } = createEvent({ status: 'ended', tasks: [{ title: 'Happy tears' }] });
        addPhoto(0, 'Marie', []);

        await openEvent();

        expect(await screen.findByText('No winner')).toBeOnTheScreen();
    });

    test('a removed winning photo leaves no name', async () => {
        const { server, addPhoto, openEvent } = createEvent();
        server.removePhoto(addPhoto(0, 'Marie', [5]));

        await openEvent();

        await screen.findByText('The winning photo was removed');
        expect(screen.queryByText('Marie')).not.toBeOnTheScreen();
    });

    test('members with as many wins share a leaderboard rank', async () => {
        const { addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5]);
        addPhoto(1, 'Tom', [4]);
        await openEvent();

        await pressButton('Skip');

        expect(await screen.findAllByLabelText(/^Rank 1: (Marie|Tom), 1 win$/)).toHaveLength(2);
    });

    test('a failed request can be retried', async () => {
        const { server, openEvent } = createEvent({ status: 'ended', tasks: [{ title: 'Happy tears' }] });
        server.setMode({ type: 'refusing', status: 503 }, /winners/);
        await openEvent();
        await advanceAppTime(30_000);
        server.setMode({ type: 'normal' });

        await pressButton('Retry');

        expect(await screen.findByText('No winner')).toBeOnTheScreen();
    });

    test('are shown after a cold start with no network', async () => {
        const { event, addPhoto, openEvent } = createEvent();
        addPhoto(0, 'Marie', [5]);
        const { services, restart } = await openEvent();
        await pressButton('Skip');
        await advanceAppTime(30_000);
        act(() => services.networkStatus.setConnected(false));
        await restart();

        await pressText(event.name);

        expect(await screen.findByLabelText(/Marie wins/)).toBeOnTheScreen();
    });
});
