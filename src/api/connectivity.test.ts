import { advanceTime, createFakeServices, InMemoryServer, setAppState } from '../../dev/testing';
import { HOUR_MS } from '../utils/duration';
import { createConnectivity, PROBE_TIMEOUT_MS } from './connectivity';

async function startWithUnansweredProbe() {
    const server = new InMemoryServer();
    server.setMode({ type: 'slow', delayMs: HOUR_MS });
    const connectivity = createConnectivity(createFakeServices(server));
    connectivity.startMonitoring();
    await advanceTime(0);
    return { server, connectivity };
}

test('concurrent probes share one request', async () => {
    const { server, connectivity } = await startWithUnansweredProbe();

    void connectivity.probeApi();
    await advanceTime(0);

    expect(server.requests).toHaveLength(1);
});

test('a probe that times out after another request was answered does not mean offline', async () => {
    const { connectivity } = await startWithUnansweredProbe();

    connectivity.reportReply();
    await advanceTime(PROBE_TIMEOUT_MS);

    expect(connectivity.store.getState().isOnline).toBe(true);
});

test('a probe that times out across a suspension does not mean offline', async () => {
    const { server, connectivity } = await startWithUnansweredProbe();
    server.setMode({ type: 'normal' });

    await setAppState('background');
    await setAppState('active');
    await advanceTime(PROBE_TIMEOUT_MS);

    expect(connectivity.store.getState().isOnline).toBe(true);
});
