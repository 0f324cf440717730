import { useMemo, useState, type ReactNode } from 'react';

import { useServices } from '../services/ServicesContext';
import { trySetValue } from '../services/trySetValue';
import { createFormatters } from './formatters';
import { createTranslate, selectLocale, type Locale } from './translate';
import { LocaleContext, type Translation } from './useTranslation';

const LOCALE_STORAGE_KEY = 'locale';

/** Uses the language chosen in Profile, and until then the phone's. */
export function LocaleProvider({ children }: { children: ReactNode }) {
    const { keyValueStorage, systemSettings } = useServices();
    const [locale, setLocaleState] = useState(() =>
        selectLocale([keyValueStorage.get(LOCALE_STORAGE_KEY), ...systemSettings.getLanguageCodes()]),
    );

    const translation = useMemo<Translation>(() => {
        const t = createTranslate(locale);

        function setLocale(nextLocale: Locale) {
            setLocaleState(nextLocale);
            trySetValue(keyValueStorage, LOCALE_STORAGE_KEY, nextLocale);
        }

        return { t, locale, setLocale, ...createFormatters(locale, t) };
    }, [locale, keyValueStorage]);

    return <LocaleContext value={translation}>{children}</LocaleContext>;
}
