import { STARTUP_TIMEOUT_MS } from '../../../scripts/testServer';
import type { components } from '../../../src/api/schema';
import { Scenario } from './Scenario';
import { createFlaskTarget, createInMemoryTarget } from './targets';

export { END_HOUR, PURGE_HOUR } from './Scenario';

/** Defines the same tests for InMemoryServer and for Flask, so that the two cannot drift apart. */
export function describeContract(defineTests: (scenario: Scenario) => void): void {
    describe.each([
        ['InMemoryServer', createInMemoryTarget()],
        ['Flask', createFlaskTarget()],
    ])('%s', (_name, target) => {
        const scenario = new Scenario(target);
        beforeAll(() => target.start(), STARTUP_TIMEOUT_MS);
        afterAll(() => target.stop());
        beforeEach(() => scenario.startTest());
        afterEach(() => scenario.closeSubscriptions());
        defineTests(scenario);
    });
}

/** Returns the expected part of an error reply, for `toMatchObject`. */
export function buildRefusal(status: number, errorCode: components['schemas']['ErrorCode']): object {
    return { status, body: { errorCode, message: expect.any(String) } };
}

/** Returns the expected part of a 422 reply that names `fieldPath`, for `toMatchObject`. */
export function buildFieldRefusal(fieldPath: string): object {
    return { status: 422, body: { errorCode: 'invalid_input', fieldErrors: { [fieldPath]: [expect.any(String)] } } };
}

export function getIds(items: { id: string }[]): string[] {
    return items.map(({ id }) => id);
}
