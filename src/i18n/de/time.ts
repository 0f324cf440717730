import type { Messages } from '../en';

export const time: Messages['time'] = {
    today: 'Heute',
    tomorrow: 'Morgen',
    yesterday: 'Gestern',
    // The abbreviation fits both "noch 3 Tg." and "in 3 Tg.", where the full word would need two cases.
    days: { one: '1 Tag', other: '%{count} Tg.' },
    hours: '%{hours} Std.',
    hoursAndMinutes: '%{hours} Std. %{minutes} Min.',
    minutes: '%{minutes} Min.',
    seconds: '%{seconds} Sek.',
};
