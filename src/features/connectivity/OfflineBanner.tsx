import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';

/** Shows the banner above `children` while offline. The banner then clears the status bar in their place. */
export function OfflineBanner({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const isOnline = useIsOnline();
    useAnnouncement(isOnline ? undefined : t('common.offlineBanner'));

    return (
        <>
            {!isOnline && (
                <View role='alert' style={[styles.banner, { marginTop: insets.top }]}>
                    <WifiOff size={16} color={colors.textOnAccent} />
                    <Text variant='label' color={colors.textOnAccent} style={styles.message}>
                        {t('common.offlineBanner')}
                    </Text>
                </View>
            )}
            <SafeAreaInsetsContext value={isOnline ? insets : { ...insets, top: 0 }}>{children}</SafeAreaInsetsContext>
        </>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.sm - 2,
        backgroundColor: colors.warning,
    },
    message: { flexShrink: 1, fontSize: 13 },
});
