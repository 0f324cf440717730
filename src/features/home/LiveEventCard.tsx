import { LinearGradient } from 'expo-linear-gradient';
import Camera from 'lucide-react-native/icons/camera';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { Chip } from '../../components/atoms/Chip';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';

export interface LiveEventCardProps {
    event: Event;
    onPress(): void;
}

export const LIVE_CARD_HEIGHT = 260;

const PLACEHOLDER_COLORS = [colors.primary, colors.violet] as const;
const SCRIM_COLORS = [
    withOpacity(colors.insetSurface, 0),
    withOpacity(colors.insetSurface, 0.72),
    withOpacity(colors.insetSurface, 0.94),
] as const;

export function LiveEventCard({ event, onPress }: LiveEventCardProps) {
    const { t, formatRange } = useTranslation();
    const range = useClockValue((now) => formatRange(event.startsAt, event.endsAt, now));
    const doneCount = event.tasks.filter(({ ownPhoto }) => ownPhoto !== null).length;

    return (
        <Card accent={colors.primary} onPress={onPress} style={styles.card}>
            <View style={styles.content}>
                {event.coverPhoto ? (
                    <PhotoImage photo={event.coverPhoto} variant='medium' style={StyleSheet.absoluteFill} />
                ) : (
                    <LinearGradient
                        colors={PLACEHOLDER_COLORS}
                        start={{ x: 0, y: 0 }}
                        end={{ x: 1, y: 1 }}
                        style={styles.placeholder}
                    >
                        <Camera size={84} strokeWidth={1.5} color={withOpacity(colors.background, 0.55)} />
                    </LinearGradient>
                )}
                <View style={styles.chips}>
                    <Chip variant='solid' icon={Radio} color={colors.success} label={t('home.status.live')} />
                    {event.role === 'host' && <Chip variant='overlay' color={colors.violet} label={t('common.host')} />}
                </View>
                <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.45, 1]} style={styles.caption}>
                    <Text variant='title' numberOfLines={2}>
                        {event.name}
                    </Text>
                    <Text variant='caption'>
                        {range} · {t('common.guestCount', { count: event.memberCount })}
                    </Text>
                    <View style={styles.progress}>
                        <View style={[styles.segments, { gap: event.tasks.length > 12 ? 1 : spacing.xs }]}>
                            {event.tasks.map(({ id }, index) => (
                                <View key={id} style={[styles.segment, index < doneCount && styles.doneSegment]} />
                            ))}
                        </View>
                        <Text variant='label'>{t('home.taskProgress', { doneCount, count: event.tasks.length })}</Text>
                    </View>
                </LinearGradient>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    // A view that clips its photo would clip the card's glow too.
    content: {
        minHeight: LIVE_CARD_HEIGHT,
        justifyContent: 'space-between',
        borderRadius: radii.lg - 1,
        overflow: 'hidden',
    },
    placeholder: { position: 'absolute', inset: 0, alignItems: 'center', paddingTop: 52 },
    chips: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md + 2 },
    caption: { padding: spacing.lg + 2, paddingTop: spacing.xxl + spacing.lg },
    progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
    segments: { flex: 1, flexDirection: 'row' },
    segment: { flex: 1, height: 7, borderRadius: radii.pill, backgroundColor: withOpacity(colors.white, 0.22) },
    doneSegment: { backgroundColor: colors.primary },
});
