import { useQueryClient } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { getEventScopeKey } from '../../api/queryKeys';
import type { Event } from '../../api/types';
import { ListRow } from '../../components/molecules/ListRow';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useRefreshControl } from '../connectivity/useRefreshControl';
import { GuestPreview } from '../memberships/GuestPreview';
import { DeleteEventSheet } from './DeleteEventSheet';
import { EventSettingsLinks } from './EventSettingsLinks';
import { StatisticTiles } from './StatisticTiles';

export interface EventSettingsProps {
    event: Event;
}

export function EventSettings({ event }: EventSettingsProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const queryClient = useQueryClient();
    const refreshControl = useRefreshControl(() =>
        queryClient.invalidateQueries({ queryKey: getEventScopeKey(event.id) }),
    );
    const [isDeleteVisible, setIsDeleteVisible] = useState(false);

    return (
        <>
            <ScreenBody refreshControl={refreshControl}>
                <StatisticTiles event={event} />
                <EventSettingsLinks event={event} />
                <GuestPreview event={event} />
                <ListRow
                    destructive
                    icon={Trash2}
                    title={t('settings.deleteEvent.action')}
                    hasDivider={false}
                    onPress={() => setIsDeleteVisible(true)}
                />
            </ScreenBody>
            <DeleteEventSheet
                event={event}
                visible={isDeleteVisible}
                onClose={() => setIsDeleteVisible(false)}
                onDeleted={() => navigation.popToTop()}
            />
        </>
    );
}
