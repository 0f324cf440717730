import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { FadeInView } from '../../components/atoms/FadeInView';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import { PhotoImage } from '../photos/PhotoImage';
import { getTaskAppearance } from '../tasks/taskAppearance';
import { AverageRating } from './AverageRating';
import { hasLongTitle, type WinningResult } from './taskResults';
import { WinnerChip } from './WinnerChip';

export interface RevealStageProps {
    result: WinningResult;
    isWinnerShown: boolean;
}

const MAX_SINGLE_LINE_NAME_LENGTH = 14;
const PRINT_MARGIN = 8;
const PRINT_SPRING = { damping: 12, stiffness: 110, mass: 0.9 };

/** Shows one task, and then its winner. The photo is mounted from the start, so that it has loaded by its entrance. */
export function RevealStage({ result, isWinnerShown }: RevealStageProps) {
    const { t } = useTranslation();
    const { task, photo } = result;
    const isShortScreen = useIsShortScreen();
    const isCompact = isShortScreen && photo.authorName.length > MAX_SINGLE_LINE_NAME_LENGTH;
    const [frame, setFrame] = useState({ width: 0, height: 0 });
    const entrance = useSharedValue(0);
    const printStyle = useAnimatedStyle(() => ({
        opacity: Math.min(1, entrance.get() * 2),
        transform: [{ scale: 0.5 + entrance.get() * 0.5 }, { rotate: `${10 - entrance.get() * 12}deg` }],
    }));

    useEffect(() => {
        if (isWinnerShown) {
            entrance.set(withSpring(1, PRINT_SPRING));
        }
    }, [isWinnerShown, entrance]);

    const scale = Math.max(
        0,
        Math.min((frame.width - PRINT_MARGIN * 2) / photo.width, (frame.height - PRINT_MARGIN * 2) / photo.height),
    );

    return (
        <View style={styles.stage}>
            <View aria-hidden={!isWinnerShown} style={[styles.stage, !isWinnerShown && styles.hidden]}>
                <ScreenBody hasFooter contentContainerStyle={styles.winner}>
                    <Text
                        role='heading'
                        variant={hasLongTitle(task) ? 'heading' : 'title'}
                        align='center'
                        numberOfLines={isShortScreen ? 2 : undefined}
                    >
                        {task.title}
                    </Text>
                    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
                        <Animated.View style={[styles.print, printStyle]}>
                            <PhotoImage
                                photo={photo}
                                variant='medium'
                                style={[styles.photo, { width: photo.width * scale, height: photo.height * scale }]}
                            />
                        </Animated.View>
                    </View>
                    <WinnerChip isOwn={photo.isOwn} />
                    <Text variant={isCompact ? 'heading' : 'display'} align='center'>
                        {photo.authorName}
                    </Text>
                    <AverageRating average={result.avgRating} ratingCount={result.ratingCount} />
                </ScreenBody>
            </View>
            {!isWinnerShown && (
                <FadeInView style={styles.teaser}>
                    <IconTile {...getTaskAppearance(task.category)} size={104} />
                    <Text role='heading' variant={hasLongTitle(task) ? 'title' : 'display'} align='center'>
                        {task.title}
                    </Text>
                    <Text variant='heading' color={colors.gold} align='center'>
                        {t('winners.reveal.teaser')}
                    </Text>
                </FadeInView>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1 },
    hidden: { opacity: 0 },
    teaser: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xl,
        padding: spacing.gutter,
    },
    winner: { alignItems: 'center', gap: spacing.sm },
    frame: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: 160,
        marginVertical: spacing.md,
    },
    print: {
        position: 'absolute',
        padding: PRINT_MARGIN,
        borderRadius: radii.md,
        backgroundColor: colors.white,
        boxShadow: `0 0 40px ${withOpacity(colors.gold, 0.4)}`,
    },
    photo: { borderRadius: radii.md - PRINT_MARGIN + 2 },
});
