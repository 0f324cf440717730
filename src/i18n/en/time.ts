export const time = {
    today: 'Today',
    tomorrow: 'Tomorrow',
    yesterday: 'Yesterday',
    days: { one: '1 day', other: '%{count} days' },
    hours: '%{hours} h',
    hoursAndMinutes: '%{hours} h %{minutes} min',
    minutes: '%{minutes} min',
    seconds: '%{seconds} s',
};
