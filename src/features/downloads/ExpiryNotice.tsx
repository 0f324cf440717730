import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { Notice } from '../../components/molecules/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { getDaysUntilPurge, isExpiring } from '../events/eventStatus';

export interface ExpiryNoticeProps {
    event: Event;
}

export function ExpiryNotice({ event }: ExpiryNoticeProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const dayCount = useClockValue((now) => (isExpiring(event, now) ? getDaysUntilPurge(event, now) : null));

    if (dayCount === null || event.photoCount === 0) {
        return null;
    }
    return (
        <View style={styles.container}>
            <Notice
                tone='warning'
                icon={Hourglass}
                title={t('downloads.expiryTitle', { count: dayCount })}
                message={t('downloads.expiryMessage')}
                onPress={() => navigation.navigate('DownloadAll', { eventId: event.id })}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
