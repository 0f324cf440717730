export const JOIN_CODE_LENGTH = 6;

/** The blank margin that the QR standard requires around a code. Neither QR library draws it. */
export const QUIET_ZONE_MODULE_COUNT = 4;

const APP_LINK_PREFIX = 'photochallenge://join/';

/** 0, O, 1 and I are left out because they are easily confused. */
const CODE_CHARACTER_PATTERN = /^[A-HJ-NP-Z2-9]$/;
/** White space, dashes, and invisible formatting characters that messengers add to copied text. */
const SEPARATOR_PATTERN = /[\s\p{Pd}\p{Cf}]/gu;

/** The forms in which a code appears inside longer text, most reliable first. */
const EMBEDDED_CODE_PATTERNS = [
    /\/join\/([a-z0-9]{6})(?![a-z0-9])/i,
    /code:?\s*([a-z0-9]{3}[ -]?[a-z0-9]{3})(?![a-z0-9])/i,
    /(?:^|\s)([A-HJ-NP-Z2-9]{6})(?![A-Za-z0-9])/,
];

function normalizeCode(text: string): string {
    return text.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

export function isCodeCharacter(character: string): boolean {
    return CODE_CHARACTER_PATTERN.test(character);
}

export function isCompleteCode(code: string): boolean {
    return code.length === JOIN_CODE_LENGTH && Array.from(code).every(isCodeCharacter);
}

/** Returns each character of `code` that no code contains, once. */
export function findImpossibleCharacters(code: string): string[] {
    return [...new Set(code)].filter((character) => !isCodeCharacter(character));
}

/**
 * Returns the up to six characters that `text` stands for, which may include impossible ones. `text` is a typed code, a
 * link or a whole invitation. Returns null for longer text without a code.
 */
export function parseCodeText(text: string): string | null {
    const code = normalizeCode(text);
    if (Array.from(code).length <= JOIN_CODE_LENGTH) {
        return code;
    }
    const embeddedCode = EMBEDDED_CODE_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
    return embeddedCode === undefined ? null : normalizeCode(embeddedCode);
}

/** As `parseCodeText`, for the new text of a field that held `currentCode`. A pasted code replaces that one. */
export function applyCodeInput(currentCode: string, text: string): string | null {
    const appendedCode = text.startsWith(currentCode) ? parseCodeText(text.slice(currentCode.length)) : null;
    if (appendedCode?.length === JOIN_CODE_LENGTH) {
        return appendedCode;
    }
    const isExtraKeystroke = currentCode.length === JOIN_CODE_LENGTH && appendedCode?.length === 1;
    return isExtraKeystroke ? currentCode : parseCodeText(text);
}

export function getAppLink(code: string): string {
    return `${APP_LINK_PREFIX}${code}`;
}

/** For print and messages: stock Android cameras and most messengers ignore a custom scheme. */
export function getWebLink(apiBaseUrl: string, code: string): string {
    return `${apiBaseUrl}/join/${code}`;
}

/** Returns the code of an app link or a web link, and null for any other URL. */
export function parseInvitationLink(url: string, apiBaseUrl: string): string | null {
    const prefix = [APP_LINK_PREFIX, getWebLink(apiBaseUrl, '')].find((candidate) =>
        url.toLowerCase().startsWith(candidate.toLowerCase()),
    );
    const code = prefix === undefined ? undefined : /^[a-z0-9]{6}(?![a-z0-9])/i.exec(url.slice(prefix.length))?.[0];
    return code?.toUpperCase() ?? null;
}
