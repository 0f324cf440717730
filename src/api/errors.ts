import type { ErrorCode, Schemas } from './types';

/** The API answered with an error. */
export class ApiError extends Error {
    constructor(
        readonly status: number,
        readonly body: Schemas['ApiError'],
    ) {
        super(`API responded with status ${status} (${body.errorCode}): ${body.message}`);
        this.name = 'ApiError';
    }

    get errorCode(): ErrorCode {
        return this.body.errorCode;
    }
}

/** No reply arrived, or the reply came from something other than the API, such as a captive portal. */
export class NetworkError extends Error {
    constructor(message: string, options?: ErrorOptions) {
        super(message, options);
        this.name = 'NetworkError';
    }
}

export function hasErrorCode(error: unknown, ...errorCodes: ErrorCode[]): boolean {
    return error instanceof ApiError && errorCodes.includes(error.errorCode);
}

export function isRetryableError(error: unknown): boolean {
    if (error instanceof ApiError) {
        return error.status === 408 || error.status === 429 || error.status >= 500;
    }
    return error instanceof NetworkError;
}
