import CircleCheck from 'lucide-react-native/icons/circle-check';
import Circle from 'lucide-react-native/icons/circle';
import Crown from 'lucide-react-native/icons/crown';
import Images from 'lucide-react-native/icons/images';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { IconTile } from '../../components/atoms/IconTile';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, getGlowStyle, radii, spacing } from '../../theme';
import { useEventStatus } from '../events/eventStatus';
import { countSelectedPhotos, PHOTO_SELECTIONS, type PhotoSelection } from './photoSelection';

export interface SelectionPickerProps {
    event: Event;
    value: PhotoSelection;
    onChange(selection: PhotoSelection): void;
}

const APPEARANCES = {
    all: { icon: Images, color: colors.secondary },
    winners: { icon: Crown, color: colors.gold },
    own: { icon: UserRound, color: colors.violet },
};

export function SelectionPicker({ event, value, onChange }: SelectionPickerProps) {
    const { t } = useTranslation();
    const hasEnded = useEventStatus(event) === 'ended';

    return (
        <View role='radiogroup' aria-label={t('downloads.selectionLabel')} style={styles.group}>
            {PHOTO_SELECTIONS.map((selection) => {
                const { icon, color } = APPEARANCES[selection];
                const count = countSelectedPhotos(event, selection);
                const isSelected = selection === value;
                return (
                    <SpringPressable
                        key={selection}
                        role='radio'
                        aria-checked={isSelected}
                        disabled={count === 0}
                        onPress={() => onChange(selection)}
                        style={[styles.option, isSelected && getGlowStyle(color), count === 0 && styles.disabled]}
                    >
                        <IconTile icon={icon} color={color} size={44} />
                        <View style={styles.texts}>
                            <Text variant='rowTitle'>{t(`downloads.selections.${selection}`)}</Text>
                            <Text variant='caption' color={colors.secondaryText}>
                                {selection === 'winners' && !hasEnded
                                    ? t('downloads.winnersPending')
                                    : t('common.photoCount', { count })}
                            </Text>
                        </View>
                        {isSelected ? (
                            <CircleCheck size={24} color={color} />
                        ) : (
                            <Circle size={24} color={colors.mutedText} />
                        )}
                    </SpringPressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: spacing.sm + 2 },
    option: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    disabled: { opacity: 0.55 },
    texts: { flex: 1 },
});
