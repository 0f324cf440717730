import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { InMemoryServer } from '../InMemoryServer';
import type { EventOptions } from '../InMemoryServer/fixtures';
import { advanceTime } from './fakeTime';
import { renderApp, type RenderedApp } from './renderApp';
import { pressButton } from './userActions';

/** From the Tasks tab. */
export async function takePhoto(taskTitle = 'The first dance'): Promise<void> {
    await pressButton(`Take photo: ${taskTitle}`);
    await pressButton('Take photo');
    await pressButton('Use photo');
}

/** Needs `setUpFakeTime`. */
export function advanceAppTime(durationMs: number): Promise<void> {
    return act(() => advanceTime(durationMs));
}

/** Creates a guest of one event, and a phone on which the app has not been launched. */
export function createGuestPhone(options: EventOptions = {}, server = new InMemoryServer()) {
    const services = createFakeServices(server);
    const user = server.createUser();
    const event = server.createEvent({ ...options, guests: [user] });

    function launchApp(): Promise<RenderedApp> {
        return renderApp({ services, token: user.token });
    }

    async function openEvent(): Promise<RenderedApp> {
        const app = await launchApp();
        await pressButton(new RegExp(event.name));
        return app;
    }

    async function openTask(title = 'The first dance'): Promise<void> {
        await openEvent();
        const taskTitle = await screen.findByText(title);
        await act(async () => fireEvent.press(taskTitle));
    }

    function setConnected(isConnected: boolean): Promise<void> {
        return act(async () => services.networkStatus.setConnected(isConnected));
    }

    return { server, services, user, event, launchApp, openEvent, openTask, setConnected };
}
