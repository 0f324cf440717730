import { resolveApiBaseUrl } from './apiBaseUrl';

const devServerPort = '8000';

test("a development build uses the dev server on Metro's machine", () => {
    expect(resolveApiBaseUrl({ metroHost: '192.168.1.20:8081', devServerPort })).toBe('http://192.168.1.20:8000');
});

test("a configured address takes precedence over Metro's machine", () => {
    const sources = { configuredUrl: 'http://10.0.0.5:9000', metroHost: '192.168.1.20:8081', devServerPort };

    expect(resolveApiBaseUrl(sources)).toBe('http://10.0.0.5:9000');
});

test('a trailing slash is removed', () => {
    expect(resolveApiBaseUrl({ configuredUrl: 'https://api.test/', devServerPort })).toBe('https://api.test');
});

test.each([undefined, 'http://api.test'])('a release build refuses the address %s', (configuredUrl) => {
    expect(() => resolveApiBaseUrl({ configuredUrl, devServerPort })).toThrow('must start with https://');
});
