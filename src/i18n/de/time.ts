import type { Messages } from '../en';

export const time: Messages['time'] = {
    today: 'Heute',
    tomorrow: 'Morgen',
    yesterday: 'Gestern',
    // Durations follow "noch". After "in", the plural would have to be "Tagen".
    days: { one: '1 Tag', other: '%{count} Tage' },
    hours: '%{hours} Std.',
    hoursAndMinutes: '%{hours} Std. %{minutes} Min.',
    minutes: '%{minutes} Min.',
    seconds: '%{seconds} Sek.',
};
