import { format } from 'date-fns/format';
import type { CSSProperties } from 'react';

import type { DateTimePickerProps } from '../../../src/services/ports';

function formatInputValue(date: Date | undefined): string | undefined {
    return date && format(date, "yyyy-MM-dd'T'HH:mm");
}

/** An inline picker, as on iOS. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
    return (
        <input
            type='datetime-local'
            data-testid='date-time-picker'
            aria-label={props.accessibilityLabel}
            lang={props.locale}
            value={formatInputValue(props.value)}
            min={formatInputValue(props.minimumDate)}
            max={formatInputValue(props.maximumDate)}
            onChange={({ target }) => target.value && props.onChange(new Date(target.value))}
            style={inputStyle}
        />
    );
}

const inputStyle: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 52,
    padding: '0 16px',
    border: '1px solid #3A3A5A',
    borderRadius: 16,
    background: '#1A1A2E',
    color: 'white',
    font: '17px Inter_600SemiBold, system-ui',
};
