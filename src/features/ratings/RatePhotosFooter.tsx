import Star from 'lucide-react-native/icons/star';

import { useIsOnline } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors } from '../../theme';
import { useRatingQueuePreview } from './ratingQueueQueries';

export interface RatePhotosFooterProps {
    event: Event;
}

/** Renders nothing while there is nothing to rate. */
export function RatePhotosFooter({ event }: RatePhotosFooterProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const isOnline = useIsOnline();
    const queue = useRatingQueuePreview(event);

    if (!queue) {
        return null;
    }
    return (
        <ScreenFooter>
            {!isOnline && (
                <Text variant='caption' color={colors.secondaryText} align='center'>
                    {t('ratings.offlineHint')}
                </Text>
            )}
            <Button
                icon={Star}
                label={t('ratings.rateCount', { count: queue.totalCount })}
                disabled={!isOnline}
                onPress={() => navigation.navigate('RatingQueue', { eventId: event.id })}
            />
        </ScreenFooter>
    );
}
