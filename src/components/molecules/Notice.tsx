import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, withOpacity } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { SpringPressable } from '../atoms/SpringPressable';
import { Text } from '../atoms/Text';

export interface NoticeProps {
    message: string;
    title?: string;
    tone?: 'info' | 'warning' | 'error';
    icon?: LucideIcon;
    onPress?(): void;
}

const TONE_COLORS = { info: colors.secondary, warning: colors.warning, error: colors.errorText };

/** An inline message, which may lead somewhere. */
export function Notice({ message, title, tone = 'info', icon, onPress }: NoticeProps) {
    useAnnouncement(tone === 'info' ? undefined : (title ?? message));
    const color = TONE_COLORS[tone];
    const Icon = icon ?? (tone === 'info' ? Info : CircleAlert);
    const noticeStyle = [
        styles.notice,
        { backgroundColor: withOpacity(color, 0.12), borderColor: withOpacity(color, 0.3) },
    ];
    const content = (
        <>
            <Icon size={20} color={color} />
            <View style={styles.texts}>
                {title !== undefined && (
                    <Text variant='label' color={color}>
                        {title}
                    </Text>
                )}
                <Text variant='caption'>{message}</Text>
            </View>
        </>
    );

    if (!onPress) {
        return (
            <View accessible role={tone === 'error' ? 'alert' : undefined} style={noticeStyle}>
                {content}
            </View>
        );
    }
    return (
        <SpringPressable onPress={() => onPress()} style={noticeStyle}>
            {content}
            <ChevronRight size={20} color={color} />
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        minHeight: MIN_TOUCH_SIZE,
        padding: spacing.md,
        borderRadius: radii.md,
        borderWidth: 1,
    },
    texts: { flex: 1 },
});
