import { errors } from '../i18n/en/errors';
import type { Translate } from '../i18n/translate';
import { ApiError, NetworkError } from './errors';

function hasMessage(errorCode: string): errorCode is keyof typeof errors {
    return errorCode in errors;
}

export function getErrorCodeMessage(errorCode: string, t: Translate): string {
    return hasMessage(errorCode) ? t(`errors.${errorCode}`) : t('errors.unexpected');
}

/** Returns the sentence that the user sees for any error. */
export function getErrorMessage(error: unknown, t: Translate): string {
    if (error instanceof ApiError) {
        return getErrorCodeMessage(error.errorCode, t);
    }
    return error instanceof NetworkError ? t('errors.network') : t('errors.unexpected');
}
