import Heart from 'lucide-react-native/icons/heart';
import Palette from 'lucide-react-native/icons/palette';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event, Photo } from '../../api/types';
import { IconTile, type IconTileProps } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { PrintFan } from '../../components/molecules/PrintFan';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { padTwoDigits } from '../../i18n/formatters';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import { splitDuration } from '../../utils/duration';
import { PhotoImage } from '../photos/PhotoImage';
import { RatePhotosFooter } from '../ratings/RatePhotosFooter';
import { WinnerRulesButton } from './WinnerRulesButton';

export interface WinnersCountdownProps {
    event: Event;
}

export function WinnersCountdown({ event }: WinnersCountdownProps) {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const isShortScreen = useIsShortScreen();
    const size = Math.min(128, width / 3, height / (isShortScreen ? 9 : 7));
    const ownPhoto = event.tasks.find((task) => task.ownPhoto)?.ownPhoto;

    return (
        <>
            <ScreenBody contentContainerStyle={[styles.content, isShortScreen && styles.compactContent]}>
                <PrintFan
                    pictureSize={size}
                    left={<BlurredPrint photo={event.coverPhoto} icon={Palette} color={colors.secondary} size={size} />}
                    center={<IconTile icon={Trophy} color={colors.gold} size={size} borderRadius={0} />}
                    right={<BlurredPrint photo={ownPhoto} icon={Heart} color={colors.primary} size={size} />}
                />
                <Text role='heading' variant={isShortScreen ? 'heading' : 'title'} align='center' style={styles.title}>
                    {t('winners.pendingTitle')}
                </Text>
                <CountdownTiles endsAt={event.endsAt} />
                <WinnerRulesButton />
            </ScreenBody>
            <RatePhotosFooter event={event} />
        </>
    );
}

function BlurredPrint({ photo, ...tileProps }: IconTileProps & { photo?: Photo | null }) {
    return photo ? (
        <PhotoImage photo={photo} variant='thumbnail' blurRadius={8} style={StyleSheet.absoluteFill} />
    ) : (
        <IconTile {...tileProps} borderRadius={0} />
    );
}

function CountdownTiles({ endsAt }: Pick<Event, 'endsAt'>) {
    const { t, formatPreciseTimeRemaining } = useTranslation();
    const remainingMs = useClockValue((now) => Date.parse(endsAt) - now);
    const parts = splitDuration(remainingMs);
    const units = parts.days > 0 ? (['days', 'hours', 'minutes'] as const) : (['hours', 'minutes', 'seconds'] as const);

    return (
        <View
            accessible
            role='timer'
            aria-label={t('winners.countdown.label', { duration: formatPreciseTimeRemaining(remainingMs) })}
            style={styles.tiles}
        >
            {units.map((unit) => (
                <View key={unit} style={styles.tile}>
                    <View style={styles.digits}>
                        {/* Fredoka has no tabular figures, so each digit gets a cell of its own. */}
                        {Array.from(padTwoDigits(parts[unit]), (digit, index) => (
                            <Text
                                key={index}
                                variant='display'
                                color={colors.gold}
                                align='center'
                                allowFontScaling={false}
                                style={styles.digit}
                            >
                                {digit}
                            </Text>
                        ))}
                    </View>
                    <Text variant='caption' color={colors.secondaryText}>
                        {t(`winners.countdown.${unit}`)}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { alignItems: 'center', justifyContent: 'center', paddingTop: spacing.xl },
    compactContent: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: 0 },
    title: { maxWidth: 290 },
    tiles: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
    tile: {
        alignItems: 'center',
        minWidth: 84,
        padding: spacing.md - 2,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    digits: { flexDirection: 'row' },
    digit: { width: 21 },
});
