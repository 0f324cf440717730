import { useNavigation, type NavigationContainerRef, type Route } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOnline } from '../../api/ConnectionProvider';
import { EVENT_LIST_KEY } from '../../api/queryKeys';
import type { Event } from '../../api/types';
import type { RouteParams } from '../../navigation/types';
import type { LiveMessage } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';
import { useEventEndListener } from '../events/useEventEndListener';
import { removeCachedPhotos } from '../photos/photoCache';
import { useSession } from '../session/SessionProvider';
import { getScopeMemberCount, refetchEvent, refetchScopeIfStale, refreshScope } from './refreshQueries';
import { ALL_CHANGES, EVENT_LIST_SCOPE, RefreshScheduler } from './RefreshScheduler';
import { useIsForeground } from './useIsForeground';

function getRouteScope({ name, params }: Route<string>): string | null {
    if (params !== undefined && 'eventId' in params) {
        return String(params.eventId);
    }
    return name === 'Home' ? EVENT_LIST_SCOPE : null;
}

/** Keeps the screen in front current while the app is online and in the foreground. */
export function LiveUpdateSubscriber() {
    const { liveUpdates } = useServices();
    const { token } = useSession();
    const queryClient = useQueryClient();
    // Outside any screen, `useNavigation` returns the container.
    const navigation = useNavigation<NavigationContainerRef<RouteParams>>();
    const isOnline = useIsOnline();
    const isForeground = useIsForeground();
    const isActive = isOnline && isForeground;
    const hasConnected = useRef(false);
    const [scheduler] = useState(
        () =>
            new RefreshScheduler(
                (scope, changes) => refreshScope(queryClient, scope, changes),
                (scope) => getScopeMemberCount(queryClient, scope),
            ),
    );

    // Photos gain their averages and crowns. All phones do this in the same second, so it needs the scheduler's jitter.
    useEventEndListener((eventId) => scheduler.addChanges(eventId, ALL_CHANGES));

    const handleMessage = useEffectEvent((message: LiveMessage) => {
        const { eventId } = message;
        if (message.type !== 'event_changed') {
            refetchEvent(queryClient, eventId);
            return;
        }
        if (message.changes.includes('event')) {
            refetchEvent(queryClient, eventId);
        }
        removeCachedPhotos(queryClient, eventId, message.removedPhotoIds);
        scheduler.addChanges(eventId, message.changes);
        if (message.changes.includes('photos') || message.changes.includes('memberships')) {
            scheduler.addChanges(EVENT_LIST_SCOPE, message.changes);
        }
    });

    const scheduleFullRefresh = useEffectEvent(() => {
        const eventIds = queryClient.getQueryData<Event[]>(EVENT_LIST_KEY)?.map(({ id }) => id) ?? [];
        [EVENT_LIST_SCOPE, ...eventIds].forEach((scope) => scheduler.addChanges(scope, ALL_CHANGES));
    });

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }
        function followRoute() {
            const route = navigation.getCurrentRoute();
            const scope = route ? getRouteScope(route) : null;
            scheduler.setFrontScope(scope);
            if (scope !== null) {
                refetchScopeIfStale(queryClient, scope);
            }
        }
        followRoute();
        const unsubscribe = navigation.addListener('state', followRoute);
        return () => {
            unsubscribe();
            scheduler.setFrontScope(null);
        };
    }, [isActive, navigation, queryClient, scheduler]);

    // A new socket connects at once, whereas a broken one would first wait out its reconnection delay.
    useEffect(() => {
        if (!isActive || token === null) {
            return undefined;
        }
        if (hasConnected.current) {
            scheduleFullRefresh();
        }
        hasConnected.current = true;
        return liveUpdates.connect(token, {
            onMessage: (message) => handleMessage(message),
            onReconnect: () => scheduleFullRefresh(),
        });
    }, [isActive, token, liveUpdates]);

    return null;
}
