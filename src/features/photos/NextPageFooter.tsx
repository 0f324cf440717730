import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';

export interface NextPageFooterProps {
    hasFailed: boolean;
    onRetry(): void;
}

export function NextPageFooter({ hasFailed, onRetry }: NextPageFooterProps) {
    const { t } = useTranslation();
    const isOnline = useIsOnline();

    if (isOnline && !hasFailed) {
        return (
            <View style={styles.footer}>
                <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
            </View>
        );
    }
    return (
        <View style={styles.footer}>
            <Text variant='caption' color={colors.secondaryText} align='center'>
                {t(isOnline ? 'photos.nextPageError' : 'photos.nextPageOffline')}
            </Text>
            {isOnline && <Button variant='secondary' size='small' label={t('common.retry')} onPress={onRetry} />}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
