import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/atoms/Avatar';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing, withOpacity } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { AverageRating } from './AverageRating';
import { hasLongTitle, type WinningResult } from './taskResults';
import { WinnerChip } from './WinnerChip';

export interface WinningPhotoProps {
    result: WinningResult;
    onPress(): void;
}

const CAPTION_GRADIENT = [
    withOpacity(colors.black, 0),
    withOpacity(colors.black, 0.6),
    withOpacity(colors.black, 0.85),
] as const;

export function WinningPhoto({ result: { task, photo, avgRating, ratingCount }, onPress }: WinningPhotoProps) {
    const { t, formatAverage } = useTranslation();
    const label = t('winners.winnerLabel', {
        task: task.title,
        name: photo.authorName,
        average: formatAverage(avgRating),
        ratings: t('common.ratingCount', { count: ratingCount }),
    });

    return (
        <SpringPressable
            aria-label={label}
            onPress={onPress}
            style={[styles.frame, { minHeight: photo.height > photo.width ? 410 : 320 }]}
        >
            <PhotoImage photo={photo} variant='medium' style={StyleSheet.absoluteFill} />
            <View style={styles.badge}>
                <WinnerChip isOwn={photo.isOwn} />
            </View>
            <LinearGradient colors={CAPTION_GRADIENT} locations={[0, 0.4, 1]} style={styles.caption}>
                <Text variant={hasLongTitle(task) ? 'heading' : 'title'}>{task.title}</Text>
                <View style={styles.details}>
                    <View style={styles.author}>
                        <Avatar name={photo.authorName} size={28} />
                        <Text variant='rowTitle' numberOfLines={1} style={styles.authorName}>
                            {photo.authorName}
                        </Text>
                    </View>
                    <AverageRating average={avgRating} ratingCount={ratingCount} />
                </View>
            </LinearGradient>
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    frame: { justifyContent: 'space-between' },
    badge: { flexDirection: 'row', padding: spacing.md + 2 },
    caption: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xxl * 2 },
    details: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
    },
    author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
    authorName: { flexShrink: 1 },
});
