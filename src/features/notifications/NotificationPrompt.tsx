import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { colors, spacing } from '../../theme';
import { useEventStatus } from '../events/eventStatus';
import { useNotificationPermission, useRequestNotificationPermission } from './permissionQueries';

const ANSWERED_STORAGE_KEY = 'isNotificationPromptAnswered';

export interface NotificationPromptProps {
    event: Event;
}

/** Gives the reason before the system asks. Either answer is final; Profile can still turn notifications on. */
export function NotificationPrompt({ event }: NotificationPromptProps) {
    const { t } = useTranslation();
    const { keyValueStorage } = useServices();
    const hasEnded = useEventStatus(event) === 'ended';
    const permission = useNotificationPermission();
    const permissionRequest = useRequestNotificationPermission();
    const [isAnswered, setIsAnswered] = useState(() => keyValueStorage.get(ANSWERED_STORAGE_KEY) !== undefined);

    function storeAnswer() {
        setIsAnswered(true);
        try {
            keyValueStorage.set(ANSWERED_STORAGE_KEY, 'true');
        } catch {
            // On a full disk the card returns with the next event, which is better than a crash.
        }
    }

    if (isAnswered || permission !== 'undetermined') {
        return null;
    }
    return (
        <Card variant='row' style={styles.card}>
            <View style={styles.row}>
                <IconTile icon={BellRing} color={colors.gold} size={44} variant='tinted' />
                <View style={styles.fill}>
                    <Text role='heading' variant='rowTitle'>
                        {t('notifications.prompt.title')}
                    </Text>
                    <Text variant='caption' color={colors.secondaryText}>
                        {t(hasEnded ? 'notifications.prompt.endedDescription' : 'notifications.prompt.description')}
                    </Text>
                </View>
            </View>
            <View style={styles.actions}>
                <Button
                    variant='ghost'
                    size='small'
                    label={t('notifications.prompt.decline')}
                    onPress={storeAnswer}
                    style={styles.action}
                />
                <Button
                    variant='secondary'
                    size='small'
                    label={t('notifications.prompt.accept')}
                    loading={permissionRequest.isPending}
                    onPress={() => permissionRequest.mutate(undefined, { onSuccess: storeAnswer })}
                    style={styles.action}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', gap: spacing.md },
    fill: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    action: { flexGrow: 1 },
});
