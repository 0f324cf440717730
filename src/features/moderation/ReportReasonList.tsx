import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';
import type { ReportReason } from './moderationQueries';

const REASONS: ReportReason[] = ['i_am_in_photo', 'inappropriate', 'harassment', 'spam', 'other'];

export interface ReportReasonListProps {
    value: ReportReason | null;
    onChange(reason: ReportReason): void;
}

export function ReportReasonList({ value, onChange }: ReportReasonListProps) {
    const { t } = useTranslation();

    return (
        <View role='radiogroup' aria-label={t('moderation.report.reason')} style={styles.list}>
            {REASONS.map((reason) => (
                <SpringPressable
                    key={reason}
                    role='radio'
                    aria-checked={reason === value}
                    onPress={() => onChange(reason)}
                    style={[styles.option, reason === value && styles.selectedOption]}
                >
                    <Text variant='rowTitle' style={styles.label}>
                        {t(`moderation.reasons.${reason}`)}
                    </Text>
                    <View style={[styles.ring, reason === value && styles.selectedRing]} />
                </SpringPressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.background,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.selectedSurface },
    label: { flex: 1 },
    ring: { width: 22, height: 22, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.mutedText },
    selectedRing: { borderWidth: 7, borderColor: colors.primary },
});
