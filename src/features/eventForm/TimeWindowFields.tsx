import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { colors, radii, spacing } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import type { TimeWindow } from './timeWindow';

type Boundary = keyof TimeWindow;

export interface TimeWindowFieldsProps {
    window: TimeWindow;
    labels: Record<Boundary, string>;
    /** The range that the picker offers. */
    limits?: TimeWindow;
    errorMessage?: string;
    /** `inset` is for use on a card or a sheet. */
    variant?: 'surface' | 'inset';
    onChange(boundary: Boundary, instant: number): void;
}

const BOUNDARIES: Boundary[] = ['start', 'end'];

/** A start and an end field. Pressing one opens the system's picker, and pressing it again closes it. */
export function TimeWindowFields({
    window,
    labels,
    limits,
    errorMessage,
    variant = 'surface',
    onChange,
}: TimeWindowFieldsProps) {
    const { locale, formatDate, formatTime, formatDateTime } = useTranslation();
    const { DateTimePicker } = useServices();
    const [editedBoundary, setEditedBoundary] = useState<Boundary | null>(null);
    const currentYear = useClockValue((now) => new Date(now).getFullYear());
    useAnnouncement(errorMessage);

    // The iOS wheel shows no year, so a date in another one would go unnoticed.
    function formatDateWithYear(instant: number): string {
        const year = new Date(instant).getFullYear();
        return year === currentYear ? formatDate(instant) : `${formatDate(instant)} ${year}`;
    }

    function togglePicker(boundary: Boundary) {
        Keyboard.dismiss();
        setEditedBoundary(boundary === editedBoundary ? null : boundary);
    }

    return (
        <View style={styles.container}>
            <View style={styles.fields}>
                {BOUNDARIES.map((boundary) => (
                    <SpringPressable
                        key={boundary}
                        aria-label={`${labels[boundary]}: ${formatDateTime(window[boundary])}`}
                        aria-expanded={boundary === editedBoundary}
                        onPress={() => togglePicker(boundary)}
                        style={[
                            styles.field,
                            styles[variant],
                            errorMessage !== undefined && styles.invalid,
                            boundary === editedBoundary && styles.edited,
                        ]}
                    >
                        <Text variant='caption' color={colors.secondaryText}>
                            {labels[boundary]}
                        </Text>
                        <Text variant={variant === 'surface' ? 'title' : 'rowTitle'}>
                            {formatTime(window[boundary])}
                        </Text>
                        <Text variant={variant === 'surface' ? 'label' : 'caption'} color={colors.secondaryText}>
                            {formatDateWithYear(window[boundary])}
                        </Text>
                    </SpringPressable>
                ))}
            </View>
            {errorMessage !== undefined && (
                <Text role='alert' variant='caption' color={colors.errorText}>
                    {errorMessage}
                </Text>
            )}
            {editedBoundary !== null && (
                <DateTimePicker
                    key={editedBoundary}
                    value={new Date(window[editedBoundary])}
                    minimumDate={limits && new Date(limits.start)}
                    maximumDate={limits && new Date(limits.end)}
                    locale={locale}
                    accessibilityLabel={labels[editedBoundary]}
                    onChange={(date) => onChange(editedBoundary, date.getTime())}
                    onDismiss={() => setEditedBoundary(null)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.sm },
    fields: { flexDirection: 'row', gap: spacing.sm },
    field: { flex: 1, borderWidth: 1.5 },
    surface: {
        gap: 2,
        padding: spacing.lg - 2,
        borderRadius: radii.md,
        borderColor: colors.strongBorder,
        backgroundColor: colors.surface,
    },
    inset: {
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.sm,
        borderColor: colors.insetSurface,
        backgroundColor: colors.insetSurface,
    },
    invalid: { borderColor: colors.error },
    edited: { borderColor: colors.secondary },
});
