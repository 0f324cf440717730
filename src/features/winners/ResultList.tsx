import Play from 'lucide-react-native/icons/play';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Event } from '../../api/types';
import { FadeInView } from '../../components/atoms/FadeInView';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, radii, spacing } from '../../theme';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useRefreshControl } from '../connectivity/useRefreshControl';
import { Leaderboard } from './Leaderboard';
import { TaskResultCard } from './TaskResultCard';
import { getTaskResults, hasWinner } from './taskResults';
import { useFirstReveal } from './useFirstReveal';
import { useWinners } from './winnerQueries';
import { WinnerRulesButton } from './WinnerRulesButton';

export interface ResultListProps {
    event: Event;
    isActive: boolean;
}

export function ResultList({ event, isActive }: ResultListProps) {
    const insets = useSafeAreaInsets();
    const query = useWinners(event.id);
    const refreshControl = useRefreshControl(query.refetch);
    const results = getTaskResults(event.tasks, query.data?.items ?? []);
    const winningResults = results.filter(hasWinner);
    useFirstReveal(event.id, isActive && winningResults.length > 0);

    if (!query.data) {
        return <QueryFallback query={query} skeleton={<ResultSkeleton />} />;
    }
    const { leaderboard } = query.data;
    return (
        <FlatList
            data={results}
            keyExtractor={({ taskId }) => taskId}
            renderItem={({ item, index }) => (
                <FadeInView index={index}>
                    <TaskResultCard result={item} />
                </FadeInView>
            )}
            ListHeaderComponent={
                winningResults.length > 0 ? (
                    <ResultSummary
                        eventId={event.id}
                        ownWinCount={winningResults.filter(({ photo }) => photo.isOwn).length}
                    />
                ) : null
            }
            ListFooterComponent={
                <View style={styles.footer}>
                    {leaderboard.length > 0 && (
                        <Leaderboard entries={leaderboard} ownMembershipId={event.membershipId} />
                    )}
                    <WinnerRulesButton />
                </View>
            }
            // Each card holds a large image, so only those near the screen are mounted.
            initialNumToRender={4}
            windowSize={5}
            refreshControl={refreshControl}
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        />
    );
}

function ResultSummary({ eventId, ownWinCount }: { eventId: string; ownWinCount: number }) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();

    return (
        <View style={styles.summary}>
            <Text
                role='heading'
                variant='heading'
                color={ownWinCount > 0 ? colors.gold : colors.text}
                style={styles.summaryText}
            >
                {ownWinCount > 0 ? t('winners.ownWinCount', { count: ownWinCount }) : t('winners.summary')}
            </Text>
            <Button
                variant='secondary'
                size='small'
                icon={Play}
                label={t('winners.replay')}
                accessibilityLabel={t('winners.replayLabel')}
                onPress={() => navigation.navigate('Reveal', { eventId })}
            />
        </View>
    );
}

function ResultSkeleton() {
    return (
        <ScreenBody scrollEnabled={false}>
            <Skeleton height={44} />
            <Skeleton height={410} borderRadius={radii.lg} />
            <Skeleton height={320} borderRadius={radii.lg} />
        </ScreenBody>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    summaryText: { flex: 1 },
    footer: { gap: spacing.sm },
});
