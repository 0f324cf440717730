import type { Event } from '../../api/types';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';
import { useSheetItem } from '../../utils/useSheetItem';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useEvents } from '../events/eventQueries';
import { LeaveEventSheet } from '../memberships/LeaveEventSheet';
import { DeleteEventSheet } from '../settings/DeleteEventSheet';
import { ProfileEventRow } from './ProfileEventRow';

export function ProfileEventList() {
    const { t } = useTranslation();
    const query = useEvents();
    const { item, key, visible, open, close } = useSheetItem<Event>();

    if (!query.data) {
        return <QueryFallback query={query} skeleton={<Skeleton height={120} />} />;
    }
    return (
        <>
            {query.data.length === 0 && <Text color={colors.secondaryText}>{t('profile.noEvents')}</Text>}
            {query.data.map((event) => (
                <ProfileEventRow key={event.id} event={event} onExit={() => open(event)} />
            ))}
            {item?.role === 'guest' && <LeaveEventSheet key={key} event={item} visible={visible} onClose={close} />}
            {item?.role === 'host' && (
                <DeleteEventSheet key={key} event={item} visible={visible} onClose={close} onDeleted={close} />
            )}
        </>
    );
}
