import { useEffect, useEffectEvent, useRef } from 'react';

import { useClockValue } from '../../api/ConnectionProvider';
import { useEvents } from './eventQueries';
import { getEventStatus } from './eventStatus';

/** Calls `onEnd` when one of the user's events stops being live. Follows the clock, and needs no socket. */
export function useEventEndListener(onEnd: (eventId: string) => void): void {
    const { data: events = [] } = useEvents();
    const liveEventIds = useClockValue((now) =>
        events.filter((event) => getEventStatus(event, now) === 'live').map(({ id }) => id),
    );
    const previousLiveEventIds = useRef(liveEventIds);
    const reportEnd = useEffectEvent(onEnd);

    useEffect(() => {
        previousLiveEventIds.current.filter((id) => !liveEventIds.includes(id)).forEach((id) => reportEnd(id));
        previousLiveEventIds.current = liveEventIds;
    }, [liveEventIds]);
}
