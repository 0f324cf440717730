import { StyleSheet, View } from 'react-native';

import { ProgressTrack } from '../../components/atoms/ProgressTrack';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import type { UploadEntry } from './uploadEntry';
import { isProgressing } from './uploadPresentation';
import { useUploadPhase } from './useUploadPhase';

export interface UploadStatusTextProps {
    entry: UploadEntry;
}

/** An entry's status, followed by its progress or by the reason why it has none. */
export function UploadStatusText({ entry }: UploadStatusTextProps) {
    const { t } = useTranslation();
    const { phase, label, color, percentage, explanation } = useUploadPhase(entry);

    return (
        <View style={styles.status}>
            <Text variant='label' color={color} style={styles.label}>
                {label}
            </Text>
            {explanation !== null && (
                <Text variant='caption' color={colors.secondaryText}>
                    {explanation}
                </Text>
            )}
            {isProgressing(phase) && (
                <View style={styles.progress}>
                    <ProgressTrack
                        fraction={phase === 'uploading' ? percentage / 100 : 0}
                        label={t('uploads.progress')}
                        color={color}
                    />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    status: { gap: spacing.xs / 2 },
    label: { fontVariant: ['tabular-nums'] },
    progress: { paddingVertical: spacing.xs },
});
