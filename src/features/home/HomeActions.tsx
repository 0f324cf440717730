import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { useEventDraft } from '../eventForm/EventDraftProvider';

const MIN_WIDTH_FOR_ICONS = 375;

export function HomeActions() {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOnline = useIsOnline();
    const { width } = useWindowDimensions();
    const { draft, resetDraft } = useEventDraft();
    const hasIcons = width >= MIN_WIDTH_FOR_ICONS;

    function openCreateEvent() {
        if (!draft.hasChanges) {
            // The default times date from the launch, which may be days ago.
            resetDraft();
        }
        navigation.navigate('CreateEvent');
    }

    return (
        <ScreenFooter>
            {!isOnline && (
                <Text variant='caption' color={colors.secondaryText} align='center'>
                    {t('home.offlineReason')}
                </Text>
            )}
            <View style={styles.buttons}>
                <Button
                    variant='secondary'
                    icon={hasIcons ? Plus : undefined}
                    label={t('home.createEvent')}
                    disabled={!isOnline}
                    onPress={openCreateEvent}
                    style={styles.button}
                />
                <Button
                    icon={hasIcons ? ScanLine : undefined}
                    label={t('home.joinEvent')}
                    disabled={!isOnline}
                    onPress={() => navigation.navigate('Join')}
                    style={styles.button}
                />
            </View>
        </ScreenFooter>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
    button: { flexGrow: 1 },
});
