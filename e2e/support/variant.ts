import { createTranslate, selectLocale } from '../../src/i18n/translate';

/** The language and width of a screenshot run. Acceptance tests always use English at 390 pt. */
export const screenshotLocale = selectLocale([process.env.SCREENSHOT_LOCALE]);
export const screenshotWidth = Number(process.env.SCREENSHOT_WIDTH ?? 390);

/** Returns the app's text in `screenshotLocale`. */
export const t = createTranslate(screenshotLocale);
