import { createFieldError, HttpError } from './errors';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT.+(Z|[+-]\d\d:\d\d)$/;

function isObject(value: unknown): value is Record<string, unknown> {
    return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Reads typed values from a body or a query. A missing or invalid value throws a 422 that names its field. */
export class FieldReader {
    constructor(
        private readonly values: Record<string, unknown>,
        private readonly pathPrefix = '',
    ) {}

    /** Whether the field was sent, even as null. */
    includes(name: string): boolean {
        return name in this.values;
    }

    hasValue(name: string): boolean {
        return this.values[name] !== undefined && this.values[name] !== null;
    }

    createError(name: string, message: string): HttpError {
        return createFieldError(this.pathPrefix + name, `${name} ${message}`);
    }

    readText(name: string, minLength = 0, maxLength = Infinity): string {
        const value = this.values[name];
        if (typeof value !== 'string') throw this.createError(name, 'must be a string');
        const text = value.normalize('NFC').trim();
        const length = [...text].length;
        if (length < minLength || length > maxLength) {
            throw this.createError(name, `must have ${minLength} to ${maxLength} characters`);
        }
        return text;
    }

    readUuid(name: string): string {
        const text = this.readText(name);
        if (!UUID_PATTERN.test(text)) throw this.createError(name, 'must be a UUID');
        return text;
    }

    readInstant(name: string): number {
        const text = this.readText(name);
        const epochMs = INSTANT_PATTERN.test(text) ? Date.parse(text) : NaN;
        if (Number.isNaN(epochMs)) throw this.createError(name, 'must be an ISO 8601 instant with an offset');
        return epochMs;
    }

    readInteger(name: string, minimum: number, maximum: number): number {
        const value = Number(this.values[name]);
        if (!Number.isInteger(value) || value < minimum || value > maximum) {
            throw this.createError(name, `must be an integer from ${minimum} to ${maximum}`);
        }
        return value;
    }

    readChoice<Choice extends string>(name: string, choices: readonly Choice[]): Choice {
        const choice = choices.find((candidate) => candidate === this.values[name]);
        if (choice === undefined) throw this.createError(name, `must be one of ${choices.join(', ')}`);
        return choice;
    }

    readList(name: string, minLength: number, maxLength: number): unknown[] {
        const value = this.values[name];
        if (!Array.isArray(value) || value.length < minLength || value.length > maxLength) {
            throw this.createError(name, `must be a list of ${minLength} to ${maxLength} items`);
        }
        return value;
    }

    readObjects(name: string, minLength: number, maxLength: number): FieldReader[] {
        return this.readList(name, minLength, maxLength).map((item, index) => {
            if (!isObject(item)) throw this.createError(`${name}.${index}`, 'must be an object');
            return new FieldReader(item, `${this.pathPrefix}${name}.${index}.`);
        });
    }

    async readFile(name: string): Promise<Uint8Array<ArrayBuffer>> {
        const value = this.values[name];
        if (!(value instanceof Blob)) throw this.createError(name, 'must be a file');
        return new Uint8Array(await value.arrayBuffer());
    }
}

/** Resolves to the fields of a JSON or multipart body, or to null when the body is malformed. */
export async function parseBody(request: Request): Promise<Record<string, unknown> | null> {
    try {
        if (request.headers.get('Content-Type')?.startsWith('multipart/form-data')) {
            // React Native's global types hide that Node's FormData is iterable.
            const form = (await request.formData()) as unknown as Iterable<[string, unknown]>;
            return Object.fromEntries(form);
        }
        const body: unknown = JSON.parse((await request.text()) || '{}');
        return isObject(body) ? body : null;
    } catch {
        return null;
    }
}
