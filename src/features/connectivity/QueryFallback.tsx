import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { getErrorMessage } from '../../api/errorMessage';
import { Button } from '../../components/molecules/Button';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';

export interface QueryFallbackProps {
    query: { error: Error | null; refetch(): unknown };
    /** Has the shape of the content. */
    skeleton: ReactNode;
}

/** Stands in for a query that has no data: its skeleton, its error with a retry button, or its offline form. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (!isOnline) {
        return (
            <StateMessage
                icon={WifiOff}
                color={colors.warning}
                title={t('common.offlineTitle')}
                description={t('common.offlineDescription')}
            />
        );
    }
    if (query.error) {
        return (
            <StateMessage
                icon={CloudAlert}
                color={colors.primary}
                title={t('common.loadErrorTitle')}
                description={getErrorMessage(query.error, t)}
            >
                <Button variant='secondary' label={t('common.retry')} onPress={() => query.refetch()} />
            </StateMessage>
        );
    }
    return (
        <View accessible role='progressbar' aria-label={t('common.loading')} style={styles.skeleton}>
            {skeleton}
        </View>
    );
}

const styles = StyleSheet.create({
    skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
});
