import type { Target } from './targets';

export interface Reply<Body = unknown> {
    status: number;
    headers: Headers;
    /** Parsed JSON, or a `Buffer` for any other content type. */
    body: Body;
}

/** Sends requests as one user, or without a token. */
export class ApiClient {
    constructor(
        private readonly target: Target,
        readonly token?: string,
    ) {}

    get<Body>(path: string): Promise<Reply<Body>> {
        return this.sendRequest('GET', path);
    }

    post<Body>(path: string, body?: object): Promise<Reply<Body>> {
        return this.sendRequest('POST', path, body);
    }

    put<Body>(path: string, body?: object): Promise<Reply<Body>> {
        return this.sendRequest('PUT', path, body);
    }

    patch<Body>(path: string, body: object): Promise<Reply<Body>> {
        return this.sendRequest('PATCH', path, body);
    }

    delete<Body>(path: string): Promise<Reply<Body>> {
        return this.sendRequest('DELETE', path);
    }

    private async sendRequest<Body>(method: string, path: string, body?: object): Promise<Reply<Body>> {
        const headers = new Headers(this.token ? { Authorization: `Bearer ${this.token}` } : {});
        const isForm = body instanceof FormData;
        if (body && !isForm) headers.set('Content-Type', 'application/json');
        const response = await this.target.fetch(path, { method, headers, body: isForm ? body : JSON.stringify(body) });
        const isJson = response.status !== 204 && response.headers.get('Content-Type')?.startsWith('application/json');
        const responseBody = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
        return { status: response.status, headers: response.headers, body: responseBody };
    }
}
