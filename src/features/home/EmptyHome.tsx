import Camera from 'lucide-react-native/icons/camera';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FadeInView } from '../../components/atoms/FadeInView';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { useIsShortScreen } from '../../theme/useIsShortScreen';
import { PartyIllustration } from '../session/PartyIllustration';

const STEPS = [
    { name: 'snap', icon: Camera, color: colors.primary },
    { name: 'rate', icon: Star, color: colors.secondary },
    { name: 'win', icon: Trophy, color: colors.gold },
] as const;

export function EmptyHome() {
    const { t } = useTranslation();
    const { height } = useWindowDimensions();
    const isShortScreen = useIsShortScreen();

    return (
        <FadeInView style={styles.empty}>
            {!isShortScreen && <PartyIllustration pictureSize={height * 0.12} />}
            <Text role='heading' variant='title' align='center'>
                {t('home.emptyTitle')}
            </Text>
            <Text color={colors.secondaryText} align='center'>
                {t('home.emptyDescription')}
            </Text>
            <Card style={styles.steps}>
                {STEPS.map(({ name, icon, color }) => (
                    <View key={name} style={styles.step}>
                        <IconTile icon={icon} color={color} size={40} />
                        <Text variant='label' style={styles.stepText}>
                            {t(`home.steps.${name}`)}
                        </Text>
                    </View>
                ))}
            </Card>
        </FadeInView>
    );
}

const styles = StyleSheet.create({
    empty: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
    steps: { gap: spacing.md, marginTop: spacing.lg },
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stepText: { flex: 1 },
});
