import { useTranslation } from '../../i18n/useTranslation';
import type { TimeWindow } from '../eventForm/timeWindow';
import { TimeWindowFields } from '../eventForm/TimeWindowFields';
import { validateCustomWindow } from './taskDraft';

export interface CustomWindowFieldsProps {
    window: TimeWindow;
    eventWindow: TimeWindow;
    onChange(window: TimeWindow): void;
}

export function CustomWindowFields({ window, eventWindow, onChange }: CustomWindowFieldsProps) {
    const { t, formatRange } = useTranslation();
    const error = validateCustomWindow(window, eventWindow);
    const range = formatRange(eventWindow.start, eventWindow.end);

    return (
        <TimeWindowFields
            variant='inset'
            window={window}
            limits={eventWindow}
            labels={{ start: t('create.customTime.opens'), end: t('create.customTime.closes') }}
            errorMessage={error ? t(`create.customTime.errors.${error}`, { range }) : undefined}
            onChange={(boundary, instant) => onChange({ ...window, [boundary]: instant })}
        />
    );
}
