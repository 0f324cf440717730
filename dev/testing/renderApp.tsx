import { act, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { InMemoryServer } from '../InMemoryServer';

interface RenderAppOptions {
    /** Default: a new, empty server. Ignored when `services` is given. */
    server?: InMemoryServer;
    /** Stored in the keychain before the launch. Without a stored token the app opens at Welcome. */
    token?: string;
    /** A phone that the test has prepared, or one that an earlier launch has used. */
    services?: FakeServices;
}

export interface RenderedApp {
    server: InMemoryServer;
    services: FakeServices;
    /** Ends the app and launches it again on the same phone. */
    restart(): Promise<void>;
}

async function launchApp(services: FakeServices): Promise<void> {
    render(<App services={services} />);
    // Settles the keychain read and the restoring of the saved cache.
    await act(async () => {});
}

/** Renders the whole app, with its real providers and navigator, on a simulated phone. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
    const services = options.services ?? createFakeServices(options.server ?? new InMemoryServer());
    if (options.token !== undefined) {
        services.tokenStorage.token = options.token;
    }
    await launchApp(services);

    async function restartApp(): Promise<void> {
        services.photoFiles.simulateRestart();
        screen.unmount();
        await launchApp(services);
    }

    return { server: services.server, services, restart: restartApp };
}
