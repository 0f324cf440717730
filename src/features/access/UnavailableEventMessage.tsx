import { useFocusEffect } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useCallback } from 'react';
import { BackHandler, StyleSheet } from 'react-native';

import { Button } from '../../components/molecules/Button';
import { Screen } from '../../components/molecules/Screen';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, spacing } from '../../theme';

const APPEARANCES = {
    denied: { icon: LockKeyhole, color: colors.primary },
    deleted: { icon: CalendarX, color: colors.violet },
    expired: { icon: Hourglass, color: colors.warning },
};

export interface UnavailableEventMessageProps {
    reason: keyof typeof APPEARANCES;
    eventName?: string;
}

/** A whole screen. Its buttons and Android's back button lead to Home, because the screens beneath it belong to the same event. */
export function UnavailableEventMessage({ reason, eventName }: UnavailableEventMessageProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();

    useFocusEffect(
        useCallback(() => {
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                navigation.popToTop();
                return true;
            });
            return () => subscription.remove();
        }, [navigation]),
    );

    return (
        <Screen>
            <ScreenHeader title={eventName} onLeadingPress={() => navigation.popToTop()} />
            <ScreenBody hasFooter contentContainerStyle={styles.body}>
                <StateMessage
                    {...APPEARANCES[reason]}
                    title={t(`access.${reason}.title`)}
                    description={t(`access.${reason}.description`)}
                />
            </ScreenBody>
            <ScreenFooter>
                <Button variant='secondary' label={t('access.backToEvents')} onPress={() => navigation.popToTop()} />
            </ScreenFooter>
        </Screen>
    );
}

const styles = StyleSheet.create({
    body: { paddingHorizontal: 0, paddingBottom: spacing.xxl * 2 },
});
