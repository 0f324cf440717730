import { screen } from '@testing-library/react-native';

import { createGuestPhone, createHostPhone, pressButton, swipeToPage } from '../../dev/testing';

async function openEvent({ status = 'live', role = 'guest' } = {}) {
    const phone = role === 'host' ? createHostPhone({ status }) : createGuestPhone({ status });
    await phone.openEvent();
    await screen.findByRole('tab', { name: 'Tasks' });
    return phone.server;
}

test.each([
    ['live', 'Tasks'],
    ['ended', 'Winners'],
])('a %s event opens on %s', async (status, expectedTab) => {
    await openEvent({ status });

    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
});

test.each([
    ['upcoming', /^Starts in /],
    ['live', /^Live · ends in /],
    ['ended', 'Ended · photos stay for 30 days'],
])('the header describes a %s event', async (status, expectedText) => {
    await openEvent({ status });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a swipe selects the tab', async () => {
    await openEvent();

    swipeToPage(1);

    expect(await screen.findByRole('tab', { name: 'Gallery', selected: true })).toBeOnTheScreen();
});

test('the gallery is not requested before it is opened', async () => {
    const server = await openEvent();

    await screen.findByText('The first dance');

    expect(server.findRequests(/GET .*\/photos$/)).toEqual([]);
});

test.each([
    ['host', 1],
    ['guest', 0],
])('the menu of a %s has %i entry for the settings', async (role, expectedCount) => {
    await openEvent({ role });

    await pressButton('Event menu');

    await screen.findByRole('button', { name: 'Invite guests' });
    expect(screen.queryAllByRole('button', { name: 'Event settings' })).toHaveLength(expectedCount);
});
