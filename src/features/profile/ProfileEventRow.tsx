import type { Event } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { ListRow } from '../../components/molecules/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useEventStatus } from '../events/eventStatus';

export interface ProfileEventRowProps {
    event: Event;
    /** A guest leaves the event. A host deletes it, which is offered here once its settings have expired with it. */
    onExit(): void;
}

export function ProfileEventRow({ event, onExit }: ProfileEventRowProps) {
    const { t, formatDate } = useTranslation();
    const navigation = useAppNavigation();
    const isExpired = useEventStatus(event) === 'purged';
    const isHost = event.role === 'host';
    const { name } = event;
    const subtitle = isExpired ? t('access.expired.title') : formatDate(event.startsAt);

    if (isHost && !isExpired) {
        return (
            <ListRow
                title={name}
                subtitle={subtitle}
                value={t('common.host')}
                onPress={() => navigation.navigate('EventSettings', { eventId: event.id })}
            />
        );
    }
    return (
        <ListRow
            title={name}
            subtitle={subtitle}
            trailing={
                <Button
                    variant='secondary'
                    size='small'
                    label={t(isHost ? 'common.delete' : 'profile.leave.action')}
                    accessibilityLabel={t(isHost ? 'profile.deleteEventLabel' : 'profile.leave.label', { name })}
                    onPress={onExit}
                />
            }
        />
    );
}
