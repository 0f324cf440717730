import PartyPopper from 'lucide-react-native/icons/party-popper';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../api/types';
import { Chip } from '../../components/atoms/Chip';
import { FadeInView } from '../../components/atoms/FadeInView';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { PrintFan } from '../../components/molecules/PrintFan';
import { Screen } from '../../components/molecules/Screen';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import { useUnconfirmedPhotoIds } from './ratingQueries';

const PICTURE_SIZE = 108;

export interface QueueFinishedProps {
    photos: Photo[];
    onPrevious(): void;
    onRestart(): void;
}

export function QueueFinished({ photos, onPrevious, onRestart }: QueueFinishedProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const unconfirmedIds = useUnconfirmedPhotoIds();
    const ratedPhotos = photos.filter(({ id, callerStars }) => callerStars !== null || unconfirmedIds.includes(id));
    const skippedCount = photos.length - ratedPhotos.length;

    return (
        <Screen>
            <ScreenHeader leading='close' />
            <ScreenBody hasFooter>
                <FadeInView style={styles.message}>
                    <FavouritePhotos photos={ratedPhotos} />
                    <Text role='heading' variant='display' align='center' style={styles.title}>
                        {t(skippedCount > 0 ? 'ratings.queue.skippedTitle' : 'ratings.queue.finishedTitle')}
                    </Text>
                    {ratedPhotos.length > 0 && (
                        <Chip
                            color={colors.gold}
                            icon={Star}
                            label={t('ratings.queue.ratedCount', { count: ratedPhotos.length })}
                        />
                    )}
                    <Text color={colors.secondaryText} align='center' style={styles.description}>
                        {skippedCount > 0
                            ? t('ratings.queue.skippedDescription', { count: skippedCount })
                            : t('ratings.queue.finishedDescription')}
                    </Text>
                </FadeInView>
            </ScreenBody>
            <ScreenFooter>
                <Button label={t('common.done')} onPress={() => navigation.goBack()} />
                {skippedCount > 0 && (
                    <Button variant='secondary' label={t('ratings.queue.rateSkipped')} onPress={onRestart} />
                )}
                {skippedCount === 0 && photos.length > 0 && (
                    <Button variant='ghost' label={t('photos.viewer.previous')} onPress={onPrevious} />
                )}
            </ScreenFooter>
        </Screen>
    );
}

/** The three photos that the user gave the most stars, or an icon when there are fewer. */
function FavouritePhotos({ photos }: { photos: Photo[] }) {
    const [center, left, right] = [...photos]
        .sort((first, second) => (second.callerStars ?? 0) - (first.callerStars ?? 0))
        .slice(0, 3)
        .map((photo) => <PhotoImage key={photo.id} photo={photo} variant='thumbnail' style={styles.picture} />);

    if (!right) {
        return <IconTile icon={PartyPopper} color={colors.gold} size={96} />;
    }
    return <PrintFan pictureSize={PICTURE_SIZE} left={left} center={center} right={right} />;
}

const styles = StyleSheet.create({
    message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
    title: { marginTop: spacing.sm },
    description: { maxWidth: 300 },
    picture: { flex: 1 },
});
