import { screenshotLocale } from '../support/variant';

export const LONGEST_EVENT_NAME = 'Goldene Hochzeit von Wilhelmine und Maximilian Donnersmarck!';
export const LONGEST_TASK_TITLE = 'Die Hochzeitsgesellschaft beim mitternächtlichen Wunderkerzenspalier im Innenhof';
export const LONGEST_NICKNAME = 'Annemarie Wolkensteinová';

/** The German run uses the longest names that the API allows. */
const hasLongestNames = screenshotLocale === 'de';

export const EVENT_NAME = hasLongestNames ? LONGEST_EVENT_NAME : 'Lena & Jonas';
export const GUEST_NAME = hasLongestNames ? LONGEST_NICKNAME : 'Anna';
