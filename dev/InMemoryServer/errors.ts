import type { Schemas } from './records';

export type ErrorCode = Schemas['ErrorCode'];

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
    invalid_token: 401,
    access_denied: 403,
    removed_from_event: 403,
    host_required: 403,
    not_photo_author: 403,
    invalid_signature: 403,
    not_found: 404,
    event_not_found: 404,
    event_deleted: 404,
    task_not_found: 404,
    photo_not_found: 404,
    membership_not_found: 404,
    method_not_allowed: 405,
    event_id_conflict: 409,
    event_started: 409,
    event_ended: 409,
    event_not_ended: 409,
    custom_windows_outside_event: 409,
    task_already_opened: 409,
    task_limit_reached: 409,
    last_task: 409,
    task_order_stale: 409,
    task_not_open: 409,
    task_closed: 409,
    upload_id_conflict: 409,
    upload_superseded: 409,
    ratings_locked: 409,
    own_photo: 409,
    own_membership: 409,
    host_cannot_leave: 409,
    link_expired: 410,
    photos_expired: 410,
    payload_too_large: 413,
    too_many_pixels: 413,
    unsupported_image: 415,
    invalid_input: 422,
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,
};

type ErrorDetails = Pick<Schemas['ApiError'], 'fieldErrors' | 'taskIds'>;

/** Thrown by a route to answer with the API's error body. */
export class HttpError extends Error {
    constructor(
        private readonly errorCode: ErrorCode,
        private readonly details: ErrorDetails = {},
        private readonly status: number = STATUS_BY_ERROR_CODE[errorCode],
    ) {
        super(`request refused with ${errorCode}`);
    }

    toResponse(): Response {
        const body: Schemas['ApiError'] = { errorCode: this.errorCode, message: this.message, ...this.details };
        return Response.json(body, { status: this.status });
    }
}

export function createFieldError(fieldPath: string, message: string): HttpError {
    return new HttpError('invalid_input', { fieldErrors: { [fieldPath]: [message] } });
}
