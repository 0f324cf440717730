import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/ports';

/** A text field that holds an ISO 8601 instant. `pickDateTime` in dev/testing drives it. */
export function FakeDateTimePicker({ value, accessibilityLabel, onChange, onDismiss }: DateTimePickerProps) {
    return (
        <TextInput
            testID='date-time-picker'
            aria-label={accessibilityLabel}
            value={value.toISOString()}
            onChangeText={(text) => onChange(new Date(text))}
            onBlur={onDismiss}
        />
    );
}
