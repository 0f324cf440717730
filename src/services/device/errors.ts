/** Whether `error` is an Expo module's rejection with the given `code`. */
export function hasErrorCode(error: unknown, code: string): boolean {
    return error instanceof Error && 'code' in error && error.code === code;
}
