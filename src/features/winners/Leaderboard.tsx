import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/atoms/Avatar';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { Medal } from './Medal';

export interface LeaderboardProps {
    entries: Schemas['LeaderboardEntry'][];
    ownMembershipId: string;
}

export function Leaderboard({ entries, ownMembershipId }: LeaderboardProps) {
    const { t } = useTranslation();

    return (
        <Card style={styles.card}>
            <Text role='heading' variant='heading' style={styles.title}>
                {t('winners.leaderboard')}
            </Text>
            {entries.map(({ rank, membershipId, displayName, winCount }) => {
                const isOwn = membershipId === ownMembershipId;
                const name = isOwn ? t('winners.ownName', { name: displayName }) : displayName;
                const wins = t('winners.winCount', { count: winCount });
                return (
                    <View
                        key={membershipId}
                        accessible
                        role='group'
                        aria-label={t('winners.leaderboardRow', { rank, name, wins })}
                        style={[styles.row, isOwn && styles.ownRow]}
                    >
                        <Medal rank={rank} />
                        <Avatar name={displayName} size={34} />
                        <Text variant='rowTitle' numberOfLines={2} style={styles.name}>
                            {name}
                        </Text>
                        <Text variant='label' color={colors.gold}>
                            {wins}
                        </Text>
                    </View>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: spacing.sm },
    title: { padding: spacing.sm },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md - 2,
        padding: spacing.sm,
        borderRadius: radii.md,
    },
    ownRow: { backgroundColor: colors.selectedSurface },
    name: { flex: 1 },
});
