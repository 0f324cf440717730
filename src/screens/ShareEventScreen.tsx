import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';

import type { Event } from '../api/types';
import { FadeInView } from '../components/atoms/FadeInView';
import { Text } from '../components/atoms/Text';
import { Button } from '../components/molecules/Button';
import { IconButton } from '../components/molecules/IconButton';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenFooter } from '../components/molecules/ScreenFooter';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { EventGate } from '../features/access/EventGate';
import { FormSkeleton } from '../features/eventForm/FormSkeleton';
import { useEventStatus } from '../features/events/eventStatus';
import { InvitationTicket } from '../features/invitations/InvitationTicket';
import { ResetCodeButton } from '../features/invitations/ResetCodeButton';
import { useInvitationActions } from '../features/invitations/useInvitationActions';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';
import { colors, spacing } from '../theme';
import { useIsShortScreen } from '../theme/useIsShortScreen';

export function ShareEventScreen({ route }: RouteProps<'ShareEvent'>) {
    return (
        <EventGate eventId={route.params.eventId} skeleton={<FormSkeleton heights={[440]} />}>
            {(event) => <ShareEventContent event={event} />}
        </EventGate>
    );
}

function ShareEventContent({ event }: { event: Event }) {
    const { t } = useTranslation();
    // On a short screen a second button in the footer would cover the code.
    const isShortScreen = useIsShortScreen();
    const status = useEventStatus(event);
    const { copyCode, shareInvitation, printCards, isPrinting } = useInvitationActions(event);
    const isHost = event.role === 'host';
    const printProps = { icon: Printer, label: t('invitations.printCards'), loading: isPrinting, onPress: printCards };

    return (
        <Screen>
            <ScreenHeader
                leading='close'
                title={isHost ? t('invitations.hostTitle') : t('invitations.guestTitle')}
                trailing={isShortScreen && <IconButton color={colors.secondary} {...printProps} />}
            />
            <ScreenBody hasFooter>
                <FadeInView>
                    <InvitationTicket event={event} onCopyCode={copyCode} />
                </FadeInView>
                {status === 'upcoming' && (
                    <Text variant='caption' color={colors.secondaryText} align='center' style={styles.advice}>
                        {t('invitations.advice')}
                    </Text>
                )}
                {isHost && <ResetCodeButton event={event} />}
            </ScreenBody>
            <ScreenFooter>
                <Button icon={Share} label={t('invitations.share')} onPress={shareInvitation} />
                {!isShortScreen && <Button variant='secondary' {...printProps} />}
            </ScreenFooter>
        </Screen>
    );
}

const styles = StyleSheet.create({
    advice: { marginTop: spacing.xs },
});
