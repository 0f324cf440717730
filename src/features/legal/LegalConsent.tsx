import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { useOpenLegalPage, type LegalPage } from './useOpenLegalPage';

const LEGAL_PAGES: LegalPage[] = ['terms', 'privacy', 'imprint'];

export function LegalConsent() {
    const { t } = useTranslation();
    const openLegalPage = useOpenLegalPage();

    return (
        <View>
            <Text variant='caption' color={colors.secondaryText} align='center'>
                {t('session.legalConsent')}
            </Text>
            <View style={styles.links}>
                {LEGAL_PAGES.map((page) => (
                    <SpringPressable key={page} role='link' onPress={() => openLegalPage(page)} style={styles.link}>
                        <Text variant='caption' color={colors.secondaryText} style={styles.linkText}>
                            {t(`session.legalPages.${page}`)}
                        </Text>
                    </SpringPressable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -spacing.sm },
    link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.sm - 2 },
    linkText: { textDecorationLine: 'underline' },
});
