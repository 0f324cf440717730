import NativePicker, { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { set } from 'date-fns/set';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../ports';

export function DateTimePicker(props: DateTimePickerProps) {
    return Platform.OS === 'android' ? <DialogPicker {...props} /> : <WheelPicker {...props} />;
}

function WheelPicker({ value, minimumDate, maximumDate, locale, accessibilityLabel, onChange }: DateTimePickerProps) {
    return (
        <NativePicker
            mode='datetime'
            display='spinner'
            themeVariant='dark'
            value={value}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            // The app writes English times with 24 hours, as British English does.
            locale={locale === 'en' ? 'en-GB' : locale}
            accessibilityLabel={accessibilityLabel}
            onValueChange={(_event, date) => onChange(date)}
            style={styles.wheel}
        />
    );
}

/** Resolves to null when the dialog is cancelled or cannot open. */
function openDialog(options: AndroidNativeProps): Promise<Date | null> {
    return new Promise((resolve) =>
        DateTimePickerAndroid.open({
            ...options,
            onValueChange: (_event, date) => resolve(date),
            onDismiss: () => resolve(null),
            onError: () => resolve(null),
        }),
    );
}

/** Android has no combined dialog, so the date is asked first and then the time. */
function DialogPicker({ value, minimumDate, maximumDate, onChange, onDismiss }: DateTimePickerProps) {
    const askDate = useEffectEvent(() => openDialog({ mode: 'date', value, minimumDate, maximumDate }));
    const askTime = useEffectEvent(() => openDialog({ mode: 'time', value, is24Hour: true }));
    const finishPicking = useEffectEvent((date: Date | null, time: Date | null) => {
        if (date && time) {
            // Setting the clock fields, rather than adding a duration to midnight, is right on days of 23 and 25 hours.
            const instant = set(date, {
                hours: time.getHours(),
                minutes: time.getMinutes(),
                seconds: 0,
                milliseconds: 0,
            });
            // The time dialog has no bounds of its own.
            onChange(clamp(instant, { start: minimumDate ?? minTime, end: maximumDate ?? maxTime }));
        }
        onDismiss();
    });

    useEffect(() => {
        let isMounted = true;

        async function askDateAndTime(): Promise<void> {
            const date = await askDate();
            const time = date && isMounted ? await askTime() : null;
            if (isMounted) {
                finishPicking(date, time);
            }
        }

        void askDateAndTime();
        return () => {
            isMounted = false;
            void DateTimePickerAndroid.dismiss('date');
            void DateTimePickerAndroid.dismiss('time');
        };
    }, []);

    return null;
}

const styles = StyleSheet.create({
    wheel: { alignSelf: 'center' },
});
