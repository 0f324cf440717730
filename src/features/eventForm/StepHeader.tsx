import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';

export interface StepHeaderProps {
    title: string;
    step: 1 | 2;
    /** Follows the step number. */
    detail?: string;
}

const STEPS = [1, 2];

export function StepHeader({ title, step, detail }: StepHeaderProps) {
    const { t } = useTranslation();
    const stepText = t('create.step', { step, stepCount: STEPS.length });

    return (
        <View>
            <ScreenHeader title={title} subtitle={detail === undefined ? stepText : `${stepText} · ${detail}`} />
            <View aria-hidden style={styles.segments}>
                {STEPS.map((segmentStep) => (
                    <View key={segmentStep} style={[styles.segment, segmentStep <= step && styles.reached]} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    segments: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
    segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.strongBorder },
    reached: { backgroundColor: colors.primary },
});
