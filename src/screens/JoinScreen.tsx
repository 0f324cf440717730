import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/ConnectionProvider';
import { IconTile } from '../components/atoms/IconTile';
import { Text } from '../components/atoms/Text';
import { Button } from '../components/molecules/Button';
import { Card } from '../components/molecules/Card';
import { Notice } from '../components/molecules/Notice';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenFooter } from '../components/molecules/ScreenFooter';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { JoinCodeField } from '../features/invitations/JoinCodeField';
import { useJoinForm } from '../features/invitations/useJoinForm';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';
import { colors, spacing } from '../theme';
import { useIsShortScreen } from '../theme/useIsShortScreen';
import { useKeyboardScroll } from '../utils/useKeyboardScroll';

export function JoinScreen({ navigation, route }: RouteProps<'Join'>) {
    const { t } = useTranslation();
    const isShortScreen = useIsShortScreen();
    const isOnline = useIsOnline();
    const { scrollViewProps, onFieldLayout } = useKeyboardScroll();
    const form = useJoinForm(route.params);

    function openScanner() {
        Keyboard.dismiss();
        navigation.navigate('Scanner');
    }

    return (
        <Screen>
            <ScreenHeader title={t('join.title')} />
            <ScreenBody {...scrollViewProps} hasFooter contentContainerStyle={styles.body}>
                <View style={styles.introduction}>
                    {!isShortScreen && (
                        <View style={styles.icon}>
                            <IconTile icon={Ticket} color={colors.primary} size={88} />
                        </View>
                    )}
                    <Text role='heading' variant='title' align='center'>
                        {t('join.heading')}
                    </Text>
                    <Text color={colors.secondaryText} align='center' style={styles.description}>
                        {t('join.description')}
                    </Text>
                </View>
                <View onLayout={onFieldLayout} style={styles.field}>
                    <JoinCodeField
                        code={form.code}
                        isRefused={form.isRefused}
                        onChangeText={form.changeText}
                        onSubmit={form.submitCode}
                    />
                    {form.notice && <Notice {...form.notice} />}
                </View>
                <View style={styles.divider}>
                    <View style={styles.dividerLine} />
                    <Text variant='caption' color={colors.secondaryText}>
                        {t('join.or')}
                    </Text>
                    <View style={styles.dividerLine} />
                </View>
                <Card
                    accent={isOnline ? colors.secondary : undefined}
                    accessibilityLabel={t('join.scanQr')}
                    onPress={openScanner}
                    style={styles.scanCard}
                >
                    <IconTile icon={ScanLine} color={colors.secondary} />
                    <View style={styles.scanTexts}>
                        <Text variant='heading'>{t('join.scanQr')}</Text>
                        <Text variant='caption' color={colors.secondaryText}>
                            {t('join.scanQrDescription')}
                        </Text>
                    </View>
                    <ChevronRight size={20} color={colors.mutedText} />
                </Card>
            </ScreenBody>
            <ScreenFooter>
                <Button
                    label={t('join.submit')}
                    disabled={!form.canSubmit}
                    loading={form.isJoining}
                    onPress={form.submitCode}
                />
            </ScreenFooter>
        </Screen>
    );
}

const styles = StyleSheet.create({
    body: { gap: spacing.gutter },
    introduction: { alignItems: 'center', gap: spacing.sm },
    icon: { marginVertical: spacing.md },
    description: { maxWidth: 250 },
    field: { gap: spacing.md },
    divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    dividerLine: { flex: 1, height: 1, backgroundColor: colors.strongBorder },
    scanCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    scanTexts: { flex: 1 },
});
