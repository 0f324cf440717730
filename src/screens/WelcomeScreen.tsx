import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getErrorMessage } from '../api/errorMessage';
import { FadeInView } from '../components/atoms/FadeInView';
import { Text } from '../components/atoms/Text';
import { Button } from '../components/molecules/Button';
import { Notice } from '../components/molecules/Notice';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenFooter } from '../components/molecules/ScreenFooter';
import { usePendingInvitation } from '../features/invitations/InvitationProvider';
import { LegalConsent } from '../features/legal/LegalConsent';
import { BrandName } from '../features/session/BrandName';
import { validateNickname } from '../features/session/nickname';
import { NicknameField } from '../features/session/NicknameField';
import { PartyIllustration } from '../features/session/PartyIllustration';
import { useCreateSession } from '../features/session/useCreateSession';
import { useTranslation } from '../i18n/useTranslation';
import { colors, spacing } from '../theme';
import { useKeyboardScroll } from '../utils/useKeyboardScroll';

/** The height that the name, the form and the footer need. The illustration scales with what is left. */
const FORM_HEIGHT = 470;

export function WelcomeScreen() {
    const { t } = useTranslation();
    const { width, height } = useWindowDimensions();
    const { scrollViewProps, onFieldLayout } = useKeyboardScroll();
    const { pendingCode } = usePendingInvitation();
    const createSession = useCreateSession();
    const [nickname, setNickname] = useState('');
    const pictureSize = Math.max(48, Math.min(width * 0.33, (height - FORM_HEIGHT) * 0.34));

    function submitNickname() {
        if (!createSession.isPending) {
            createSession.mutate(nickname);
        }
    }

    return (
        <Screen>
            <ScreenBody {...scrollViewProps} hasFooter contentContainerStyle={styles.body}>
                <FadeInView style={styles.hero}>
                    <PartyIllustration pictureSize={pictureSize} />
                    <BrandName fontSize={Math.min(46, height * 0.06)} />
                    {pendingCode === null && (
                        <Text color={colors.secondaryText} align='center'>
                            {t('session.tagline')}
                        </Text>
                    )}
                </FadeInView>
                {pendingCode !== null && (
                    <Notice
                        icon={Ticket}
                        title={t('session.invitedTitle')}
                        message={t('session.invitedMessage', { code: pendingCode })}
                    />
                )}
                <View onLayout={onFieldLayout} style={styles.field}>
                    <NicknameField
                        label={t('session.nicknameLabel')}
                        hint={t('session.welcomeHint')}
                        value={nickname}
                        onChangeText={setNickname}
                        onSubmit={submitNickname}
                    />
                </View>
                <LegalConsent />
            </ScreenBody>
            <ScreenFooter>
                {createSession.isError && <Notice tone='error' message={getErrorMessage(createSession.error, t)} />}
                <Button
                    label={createSession.isError ? t('common.retry') : t('common.continue')}
                    disabled={validateNickname(nickname) !== null}
                    loading={createSession.isPending}
                    onPress={submitNickname}
                />
                <View style={styles.storageNote}>
                    <ShieldCheck size={15} color={colors.secondary} />
                    <Text variant='caption' color={colors.secondaryText} style={styles.storageText}>
                        {t('session.storageNote')}
                    </Text>
                </View>
            </ScreenFooter>
        </Screen>
    );
}

const styles = StyleSheet.create({
    body: { paddingBottom: spacing.sm },
    hero: { flexGrow: 2, alignItems: 'center', justifyContent: 'center' },
    field: { flexGrow: 1, paddingTop: spacing.xs },
    storageNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm - 2 },
    storageText: { flexShrink: 1 },
});
