/** Control characters, line separators, and bidirectional embeddings, overrides and isolates. */
const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\u2028\u2029\u202A-\u202E\u2066-\u2069]/u;

/** Returns `input` as the server stores it. */
export function normalizeText(input: string): string {
    return input.normalize('NFC').trim();
}

/** The server's unit of length, in which an emoji outside the basic plane is one character and not two. */
export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

export function hasControlCharacters(text: string): boolean {
    return CONTROL_CHARACTER_PATTERN.test(text);
}

/** Replaces each run of white space and control characters, which the server refuses, with one space. */
export function normalizeSingleLine(input: string): string {
    return normalizeText(input.replace(/[\s\p{Cc}]+/gu, ' '));
}

/** As `normalizeSingleLine`, but keeps the line breaks. */
export function normalizeParagraph(input: string): string {
    return input.split('\n').map(normalizeSingleLine).join('\n').trim();
}

/** Returns the length of the longest part of `text` that has no line break opportunity. */
export function getLongestWordLength(text: string): number {
    return Math.max(...text.split(/[\s-]/).map(countCodePoints));
}
