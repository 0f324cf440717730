import { StyleSheet } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import { SectionLabel } from '../../components/atoms/SectionLabel';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, fontFamilies, spacing } from '../../theme';

export interface EventStartCardProps {
    startsAt: string;
}

function StartCountdown({ startsAt }: EventStartCardProps) {
    const { formatCountdown } = useTranslation();
    const countdown = useClockValue((now) => formatCountdown(Date.parse(startsAt) - now));

    return (
        <Text role='timer' variant='display' color={colors.gold} style={styles.countdown}>
            {countdown}
        </Text>
    );
}

export function EventStartCard({ startsAt }: EventStartCardProps) {
    const { t, formatDateTime } = useTranslation();
    const start = useClockValue((now) => formatDateTime(startsAt, now));

    return (
        <Card accent={colors.gold} style={styles.card}>
            <SectionLabel>{t('tasks.startsIn')}</SectionLabel>
            <StartCountdown startsAt={startsAt} />
            <Text color={colors.secondaryText} align='center'>
                {t('tasks.startsDescription', { start })}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.gutter },
    // The display typeface has no digits of equal width.
    countdown: { fontFamily: fontFamilies.bold, fontVariant: ['tabular-nums'] },
});
