import { NetworkError } from './errors';
import { fetchReply } from './reply';

function fetchJsonReply(body, status = 200) {
    const response = new Response(body, { status, headers: { 'Content-Type': 'application/json' } });
    return fetchReply({ fetch: async () => response }, new Request('https://knipsfest.example/events'), 1_000);
}

test('a complete JSON body is returned', async () => {
    await expect(fetchJsonReply('{"items":[]}')).resolves.toMatchObject({ status: 200, body: '{"items":[]}' });
});

test.each(['{"items":[{"id":', ''])('the truncated JSON body "%s" is a network error', async (body) => {
    await expect(fetchJsonReply(body)).rejects.toThrow(NetworkError);
});

test('a reply with status 204 needs no body', async () => {
    await expect(fetchJsonReply(null, 204)).resolves.toMatchObject({ status: 204, body: '' });
});
