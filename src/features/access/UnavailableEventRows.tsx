import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/atoms/IconTile';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { useDismissUnavailableEvent, useUnavailableEvents } from './accessQueries';

/** Home's rows for events that the user was removed from or that were deleted. Each opens the explanation. */
export function UnavailableEventRows() {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const events = useUnavailableEvents();
    const dismissEvent = useDismissUnavailableEvent();

    return events.map(({ id, name }) => (
        <Card key={id} style={styles.card}>
            <SpringPressable
                aria-label={name}
                onPress={() => navigation.navigate('Event', { eventId: id })}
                style={styles.link}
            >
                <IconTile icon={LockKeyhole} color={colors.secondaryText} variant='tinted' size={44} />
                <View style={styles.texts}>
                    <Text variant='heading' color={colors.secondaryText} numberOfLines={2}>
                        {name}
                    </Text>
                    <Text variant='caption' color={colors.secondaryText}>
                        {t('access.unavailable')}
                    </Text>
                </View>
            </SpringPressable>
            <IconButton
                icon={X}
                iconSize={20}
                color={colors.secondaryText}
                label={t('access.dismiss', { name })}
                onPress={() => dismissEvent(id)}
            />
        </Card>
    ));
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md + 2, paddingRight: spacing.xs },
    link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
