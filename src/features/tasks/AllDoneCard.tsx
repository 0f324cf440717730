import PartyPopper from 'lucide-react-native/icons/party-popper';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Task } from '../../api/types';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';

export interface AllDoneCardProps {
    /** The upcoming task that opens first. */
    nextTask: Task | undefined;
}

export function AllDoneCard({ nextTask }: AllDoneCardProps) {
    const { t, formatDateTime } = useTranslation();
    const start = useClockValue((now) => nextTask && formatDateTime(nextTask.opensAt, now));

    return (
        <Card variant='row' style={styles.card}>
            <IconTile icon={PartyPopper} color={colors.success} size={54} borderRadius={radii.sm} />
            <View style={styles.texts}>
                <Text role='heading' variant='heading'>
                    {t('tasks.allDoneTitle')}
                </Text>
                <Text variant='caption' color={colors.secondaryText}>
                    {start === undefined ? t('tasks.allDoneDescription') : t('tasks.nextTaskDescription', { start })}
                </Text>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
