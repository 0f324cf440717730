import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { UnavailableEventRows } from '../features/access/UnavailableEventRows';
import { QueryFallback } from '../features/connectivity/QueryFallback';
import { useRefreshControl } from '../features/connectivity/useRefreshControl';
import { useEvents } from '../features/events/eventQueries';
import { DraftNotice } from '../features/home/DraftNotice';
import { EmptyHome } from '../features/home/EmptyHome';
import { EventList, EventListSkeleton } from '../features/home/EventList';
import { HomeActions } from '../features/home/HomeActions';
import { HomeHeader } from '../features/home/HomeHeader';
import { PendingUploadsNotice } from '../features/uploads/PendingUploadsNotice';

export function HomeScreen() {
    const query = useEvents();
    const { data: events, refetch } = query;
    const refreshControl = useRefreshControl(refetch);

    // Home stays mounted under every other screen, so returning to it would otherwise refresh nothing.
    useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

    return (
        <Screen>
            <HomeHeader />
            <ScreenBody hasFooter refreshControl={refreshControl}>
                <PendingUploadsNotice />
                <DraftNotice />
                {events === undefined && <QueryFallback query={query} skeleton={<EventListSkeleton />} />}
                {events !== undefined && events.length > 0 && <EventList events={events} />}
                <UnavailableEventRows />
                {events?.length === 0 && <EmptyHome />}
            </ScreenBody>
            <HomeActions />
        </Screen>
    );
}
