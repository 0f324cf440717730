import type { FieldReader } from './FieldReader';

const DEFAULT_PAGE_SIZE = 60;
const MAX_PAGE_SIZE = 100;

export function createEmptyResponse(): Response {
    return new Response(null, { status: 204 });
}

/** Answers with the page of `items` that the query's `cursor` and `limit` select. The cursor is an item's id. */
export function createPageResponse(items: { id: string }[], query: FieldReader): Response {
    const limit = query.hasValue('limit') ? query.readInteger('limit', 1, MAX_PAGE_SIZE) : DEFAULT_PAGE_SIZE;
    const cursor = query.hasValue('cursor') ? query.readUuid('cursor') : null;
    const startIndex = Math.max(
        0,
        items.findIndex(({ id }) => id === cursor),
    );
    const endIndex = startIndex + limit;
    return Response.json({ items: items.slice(startIndex, endIndex), nextCursor: items[endIndex]?.id });
}
