import { act } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { InMemoryServer } from '../InMemoryServer';
import type { EventOptions } from '../InMemoryServer/fixtures';
import type { EventRecord, UserRecord } from '../InMemoryServer/records';
import { renderApp, type RenderedApp } from './renderApp';
import { pressText } from './userActions';

/** The phone of a member of one event. It holds the token, and the app has not been launched. */
export interface Phone {
    server: InMemoryServer;
    services: FakeServices;
    user: UserRecord;
    event: EventRecord;
    launchApp(): Promise<RenderedApp>;
    /** Launches the app and opens the event. */
    openEvent(): Promise<RenderedApp>;
    /** Launches the app and opens the task. */
    openTask(title?: string): Promise<void>;
    setConnected(isConnected: boolean): Promise<void>;
}

function createPhone(server: InMemoryServer, user: UserRecord, event: EventRecord): Phone {
    const services = createFakeServices(server);
    services.tokenStorage.token = user.token;

    function launchApp(): Promise<RenderedApp> {
        return renderApp({ services });
    }

    async function openEvent(): Promise<RenderedApp> {
        const app = await launchApp();
        await pressText(event.name);
        return app;
    }

    async function openTask(title = 'The first dance'): Promise<void> {
        await openEvent();
        await pressText(title);
    }

    function setConnected(isConnected: boolean): Promise<void> {
        return act(async () => services.networkStatus.setConnected(isConnected));
    }

    return { server, services, user, event, launchApp, openEvent, openTask, setConnected };
}

/** The guest "Jil" of a new event. */
export function createGuestPhone(options: EventOptions = {}, server = new InMemoryServer()): Phone {
    const user = server.createUser();
    return createPhone(server, user, server.createEvent({ ...options, guests: [user] }));
}

/** The host "Lena" of a new event. */
export function createHostPhone(options: EventOptions = {}, server = new InMemoryServer()): Phone {
    const event = server.createEvent(options);
    return createPhone(server, event.host, event);
}
