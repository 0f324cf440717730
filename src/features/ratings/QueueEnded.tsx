import Trophy from 'lucide-react-native/icons/trophy';

import { Button } from '../../components/molecules/Button';
import { Screen } from '../../components/molecules/Screen';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors } from '../../theme';

export interface QueueEndedProps {
    eventId: string;
}

export function QueueEnded({ eventId }: QueueEndedProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();

    return (
        <Screen>
            <ScreenHeader leading='close' />
            <ScreenBody hasFooter>
                <StateMessage
                    icon={Trophy}
                    color={colors.gold}
                    title={t('ratings.queue.endedTitle')}
                    description={t('ratings.queue.endedDescription')}
                />
            </ScreenBody>
            <ScreenFooter>
                <Button
                    icon={Trophy}
                    label={t('ratings.queue.showWinners')}
                    onPress={() => navigation.popTo('Event', { eventId, tab: 'winners' })}
                />
            </ScreenFooter>
        </Screen>
    );
}
