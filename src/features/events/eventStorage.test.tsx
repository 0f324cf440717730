import { act, screen } from '@testing-library/react-native';

import { createGuestPhone, jumpClocks, pressButton } from '../../../dev/testing';
import { DAY_MS } from '../../utils/duration';
import { readEventState } from './eventStorage';

async function openRevealedEvent() {
    const phone = createGuestPhone({ status: 'ended' });
    phone.server.addPhoto({ task: phone.event.tasks[0], stars: [5] });
    await phone.openEvent();
    await pressButton('Skip');
    return phone;
}

test.each([
    ['the loss of access', ({ server, event, user }) => server.removeMember(event, user), 'You no longer have access'],
    ['the purge', () => jumpClocks(30 * DAY_MS), 'Photos expired'],
    [
        'the end of the session',
        ({ server, services, event }) => {
            server.setMode({ type: 'refusing', status: 401 });
            services.liveUpdates.sendMessage({ type: 'access_revoked', eventId: event.id });
        },
        'Continue',
    ],
])('%s removes the stored state of the event', async (_cause, applyCause, expectedText) => {
    const phone = await openRevealedEvent();
    const { services, event } = phone;
    expect(readEventState(services.keyValueStorage, event.id)).toEqual({ isRevealShown: true });

    act(() => applyCause(phone));

    await screen.findByText(expectedText);
    expect(readEventState(services.keyValueStorage, event.id)).toEqual({});
});
