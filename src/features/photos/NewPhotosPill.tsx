import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { StyleSheet } from 'react-native';

import { FadeInView } from '../../components/atoms/FadeInView';
import { Button } from '../../components/molecules/Button';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing, withOpacity } from '../../theme';

export interface NewPhotosPillProps {
    onPress(): void;
}

export function NewPhotosPill({ onPress }: NewPhotosPillProps) {
    const { t } = useTranslation();

    return (
        <FadeInView style={styles.layer}>
            <Button size='small' icon={ArrowUp} label={t('photos.newPhotos')} onPress={onPress} style={styles.pill} />
        </FadeInView>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
    pill: { borderRadius: radii.pill, boxShadow: `0 6px 18px ${withOpacity(colors.black, 0.5)}` },
});
