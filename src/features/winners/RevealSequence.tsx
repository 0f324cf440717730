import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { FadeInView } from '../../components/atoms/FadeInView';
import { ProgressTrack } from '../../components/atoms/ProgressTrack';
import { Button } from '../../components/molecules/Button';
import { Screen } from '../../components/molecules/Screen';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { Confetti } from './Confetti';
import { RevealStage } from './RevealStage';
import { getTaskResults, hasWinner } from './taskResults';
import { useWinners } from './winnerQueries';

export const TEASER_DURATION_MS = 2_400;

export interface RevealSequenceProps {
    event: Event;
    onFinish(): void;
}

/** Opened from the results, so the winners are already in the cache. */
export function RevealSequence({ event, onFinish }: RevealSequenceProps) {
    const { t } = useTranslation();
    const results = getTaskResults(event.tasks, useWinners(event.id).data?.items ?? []).filter(hasWinner);
    const [{ index, isWinnerShown }, setStep] = useState({ index: 0, isWinnerShown: false });
    // A winning photo can be removed during the sequence, which shortens `results`.
    const result = results[Math.min(index, results.length - 1)];
    const isLast = index >= results.length - 1;

    useEffect(() => {
        if (isWinnerShown) {
            // The promise rejects on phones without a vibration motor.
            notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
            return undefined;
        }
        const timer = setTimeout(() => setStep({ index, isWinnerShown: true }), TEASER_DURATION_MS);
        return () => clearTimeout(timer);
    }, [index, isWinnerShown]);

    function getNextAction() {
        if (!isWinnerShown) {
            return { label: t('winners.reveal.showWinner'), onPress: () => setStep({ index, isWinnerShown: true }) };
        }
        if (isLast) {
            return { label: t('winners.reveal.finish'), onPress: onFinish };
        }
        return { label: t('winners.reveal.next'), onPress: () => setStep({ index: index + 1, isWinnerShown: false }) };
    }

    return (
        <Screen>
            {result && isWinnerShown && (
                <FadeInView style={styles.ambience}>
                    <PhotoImage photo={result.photo} variant='thumbnail' blurRadius={24} style={styles.ambientPhoto} />
                </FadeInView>
            )}
            <View style={styles.header}>
                <View style={styles.progress}>
                    <ProgressTrack
                        color={colors.gold}
                        fraction={isLast ? 1 : (index + 1) / results.length}
                        label={t('winners.reveal.progress', { position: index + 1, total: results.length })}
                    />
                </View>
                <Button variant='ghost' size='small' label={t('winners.reveal.skip')} onPress={onFinish} />
            </View>
            {result && <RevealStage key={result.taskId} result={result} isWinnerShown={isWinnerShown} />}
            <ScreenFooter>
                <Button variant={isWinnerShown ? 'primary' : 'secondary'} {...getNextAction()} />
            </ScreenFooter>
            {isWinnerShown && <Confetti />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 60,
        paddingLeft: spacing.gutter,
        paddingRight: spacing.xs,
    },
    progress: { flex: 1 },
    ambience: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    ambientPhoto: { flex: 1, opacity: 0.24 },
});
