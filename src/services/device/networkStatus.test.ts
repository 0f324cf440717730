import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetworkStatus } from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn(), configure: jest.fn() }));

test("replaces NetInfo's Google address with the API's", () => {
    createNetworkStatus('https://api.test');

    expect(configure).toHaveBeenCalledWith(expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }));
});

test.each([
    [true, true],
    [false, false],
    [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    addEventListener.mockImplementation((handleState) => handleState({ isConnected }));

    createNetworkStatus('https://api.test').subscribe(listener);

    expect(listener).toHaveBeenCalledWith(expected);
});
