import { createRequiredContext } from '../utils/createRequiredContext';
import type { Formatters } from './formatters';
import type { Locale, Translate } from './translate';

export interface Translation extends Formatters {
    t: Translate;
    locale: Locale;
    setLocale(locale: Locale): void;
}

export const [LocaleContext, useTranslation] = createRequiredContext<Translation>('LocaleContext');
