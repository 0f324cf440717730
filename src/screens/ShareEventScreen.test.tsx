import { screen } from '@testing-library/react-native';

import { createGuestPhone, createHostPhone, InMemoryServer, pressButton } from '../../dev/testing';

async function openShareScreen(createPhone = createHostPhone) {
    const server = new InMemoryServer();
    server.setClock('2027-07-10T12:00+02:00');
    const { event, openEvent } = createPhone({ joinCode: 'K7P2QX', startsAt: '2027-07-17T14:00+02:00' }, server);
    const app = await openEvent();
    await pressButton('Event menu');
    await pressButton('Invite guests');
    await screen.findByText('K7P2QX');
    return { ...app, event };
}

test('"Copy code" copies the code and says so', async () => {
    const { services } = await openShareScreen();

    await pressButton('Copy code');

    await screen.findByText('Code copied');
    expect(services.sharing.copiedTexts).toEqual(['K7P2QX']);
});

test('the invitation has the name, the date, the code and the web link', async () => {
    const { services } = await openShareScreen();

    await pressButton('Share invitation');

    expect(services.sharing.sharedTexts).toEqual([
        'Join the photo challenge at “Lena & Jonas” with Knipsfest!\nSaturday, 17 July 2027, 14:00\n\n' +
            'Event code: K7P2QX\nhttps://api.knipsfest.test/join/K7P2QX',
    ]);
});

test('a failure to print is shown', async () => {
    const { services } = await openShareScreen();
    jest.spyOn(services.printing, 'printHtml').mockRejectedValue(new Error('The print service is unavailable'));

    await pressButton('Print table cards');

    expect(await screen.findByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('a confirmed reset shows the new code', async () => {
    const { event } = await openShareScreen();

    await pressButton('Reset code');
    await pressButton('Create new code');

    await screen.findByText('The new code is ready');
    expect(await screen.findByText(event.joinCode)).toBeOnTheScreen();
    expect(screen.queryByText('K7P2QX')).toBeNull();
});

test('a guest cannot reset the code', async () => {
    await openShareScreen(createGuestPhone);

    expect(screen.queryByRole('button', { name: 'Reset code' })).toBeNull();
});
