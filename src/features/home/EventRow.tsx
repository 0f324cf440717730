import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { Chip } from '../../components/atoms/Chip';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, getAccentColor, radii, spacing } from '../../theme';
import { getDaysUntilPurge, getEventStatus, isExpiring } from '../events/eventStatus';
import { PhotoImage } from '../photos/PhotoImage';

export interface EventRowProps {
    event: Event;
    onPress(): void;
}

/** A narrower row has a smaller picture and no chevron, so that the times stay on one line. */
const MIN_WIDTH_FOR_FULL_ROW = 360;

const CHIP_APPEARANCES = {
    upcoming: { icon: Clock, color: colors.warning },
    live: { icon: PartyPopper, color: colors.success },
    ended: { icon: Trophy, color: colors.secondaryText },
    expiring: { icon: Hourglass, color: colors.errorText },
    purged: { icon: ImageOff, color: colors.secondaryText },
};

export function EventRow({ event, onPress }: EventRowProps) {
    const { t, formatRange } = useTranslation();
    const isFullRow = useWindowDimensions().width >= MIN_WIDTH_FOR_FULL_ROW;
    const size = isFullRow ? 64 : 52;
    const { status, dayCount, range } = useClockValue((now) => ({
        status: isExpiring(event, now) ? ('expiring' as const) : getEventStatus(event, now),
        dayCount: getDaysUntilPurge(event, now),
        range: formatRange(event.startsAt, event.endsAt, now),
    }));

    function renderPicture() {
        if (status === 'purged') {
            return <IconTile icon={Hourglass} color={colors.mutedText} variant='tinted' size={size} />;
        }
        if (event.coverPhoto) {
            return (
                <PhotoImage
                    photo={event.coverPhoto}
                    variant='thumbnail'
                    style={[styles.photo, { width: size, height: size }]}
                />
            );
        }
        return <IconTile icon={PartyPopper} color={getAccentColor(event.name)} size={size} />;
    }

    return (
        <Card onPress={onPress} style={styles.row}>
            {renderPicture()}
            <View style={styles.texts}>
                <Text variant='heading' numberOfLines={2}>
                    {event.name}
                </Text>
                <Text variant='caption' color={colors.secondaryText}>
                    {range}
                </Text>
                <View style={styles.chips}>
                    <Chip label={t(`home.status.${status}`, { count: dayCount })} {...CHIP_APPEARANCES[status]} />
                    {event.role === 'host' && <Chip label={t('common.host')} color={colors.violet} />}
                </View>
            </View>
            {isFullRow && <ChevronRight size={20} color={colors.mutedText} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md + 2,
        paddingRight: spacing.sm,
    },
    photo: { borderRadius: radii.md },
    texts: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2, marginTop: spacing.xs + 2 },
});
