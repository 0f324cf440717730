import type { RouteHandler, Routes } from './access';
import { HttpError } from './errors';
import { FieldReader } from './FieldReader';
import { finalizeDueEvents } from './ranking';
import { eventRoutes } from './routes/events';
import { mediaRoutes } from './routes/media';
import { membershipRoutes } from './routes/memberships';
import { photoRoutes } from './routes/photos';
import { ratingRoutes } from './routes/ratings';
import { reportRoutes } from './routes/reports';
import { taskRoutes } from './routes/tasks';
import { userRoutes } from './routes/users';
import type { Store } from './Store';

const ID_SEGMENT_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;

const ROUTES: Routes = {
    'GET /health': () => Response.json({ status: 'ok' }),
    'GET /health/database': () => Response.json({ status: 'ok' }),
    ...userRoutes,
    ...eventRoutes,
    ...taskRoutes,
    ...membershipRoutes,
    ...photoRoutes,
    ...ratingRoutes,
    ...reportRoutes,
    ...mediaRoutes,
};

export interface ParsedRequest {
    method: string;
    /** The URL's path, without the query. */
    path: string;
    searchParams: URLSearchParams;
    token: string | null;
    /** The JSON or multipart fields. Empty without a body, null when the body is malformed. */
    body: Record<string, unknown> | null;
}

function findHandler({ method, path }: ParsedRequest): RouteHandler {
    const pathTemplate = path.replace(ID_SEGMENT_PATTERN, ':id');
    const handler = ROUTES[`${method === 'HEAD' ? 'GET' : method} ${pathTemplate}`];
    if (handler) return handler;
    const isKnownPath = Object.keys(ROUTES).some((route) => route.endsWith(` ${pathTemplate}`));
    throw new HttpError(isKnownPath ? 'method_not_allowed' : 'not_found');
}

export async function routeRequest(store: Store, request: ParsedRequest): Promise<Response> {
    const { path, searchParams, token, body } = request;
    try {
        const handler = findHandler(request);
        if (body === null) throw new HttpError('invalid_input', {}, 400);
        finalizeDueEvents(store);
        return await handler({
            store,
            resourceId: ID_SEGMENT_PATTERN.exec(path)?.[0] ?? '',
            token,
            body: new FieldReader(body),
            query: new FieldReader(Object.fromEntries(searchParams)),
            searchParams,
        });
    } catch (error) {
        if (error instanceof HttpError) return error.toResponse();
        throw error;
    }
}
