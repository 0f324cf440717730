import { act, screen, waitFor } from '@testing-library/react-native';

import { createGuestPhone, pressButton } from '../../../dev/testing';

test('a sheet closes when a notification opens another screen', async () => {
    const { services, event, openEvent } = createGuestPhone();
    await openEvent();
    await pressButton('Event menu');
    await screen.findByText('Download all photos');

    act(() => services.localNotifications.tapNotification({ eventId: event.id, taskId: event.tasks[0].id }));

    await waitFor(() => expect(screen.queryByText('Download all photos', { includeHiddenElements: true })).toBeNull());
});
