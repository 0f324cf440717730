import { I18n } from 'i18n-js';

import { de } from './de';
import { en, type Messages } from './en';

export const LOCALES = ['en', 'de'] as const;

export type Locale = (typeof LOCALES)[number];

type Message = string | { one: string; other: string };

type KeyPaths<Tree> = {
    [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<Messages>;

/** `count` selects the plural form. */
export type Translate = (key: TranslationKey, values?: { count?: number } & Record<string, string | number>) => string;

export function createTranslate(locale: Locale): Translate {
    const i18n = new I18n({ en, de }, { locale });
    const numberFormat = new Intl.NumberFormat(locale);
    // The library substitutes one placeholder after another, which would expand a `%{...}` inside a user's own text.
    i18n.interpolate = (_i18n, message, values) =>
        message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
            const value: string | number = values[name];
            return typeof value === 'number' ? numberFormat.format(value) : value;
        });
    return (key, values) => i18n.t(key, values);
}

/** Returns the first of `languageCodes` that the app supports, or English. */
export function selectLocale(languageCodes: (string | undefined)[]): Locale {
    return languageCodes.flatMap((code) => LOCALES.filter((locale) => locale === code))[0] ?? 'en';
}
