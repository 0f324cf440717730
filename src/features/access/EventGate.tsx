import type { ReactNode } from 'react';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { Screen } from '../../components/molecules/Screen';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useEvent } from '../events/eventQueries';
import { getEventStatus } from '../events/eventStatus';
import { useAccessLoss } from './accessQueries';
import { UnavailableEventMessage } from './UnavailableEventMessage';

export interface EventGateProps {
    eventId: string;
    /** Has the shape of the screen's content. */
    skeleton?: ReactNode;
    children(event: Event): ReactNode;
}

/** Renders an event's screen while the event is available, and otherwise a whole screen that says why it is not. */
export function EventGate(props: EventGateProps) {
    const loss = useAccessLoss(props.eventId);

    if (loss) {
        return <UnavailableEventMessage reason={loss.reason} eventName={loss.eventName ?? undefined} />;
    }
    // The key resets the screen's state when a notification points the same route at another event.
    return <AccessibleEvent key={props.eventId} {...props} />;
}

/** A separate component, so that an event without access is not requested again. */
function AccessibleEvent({ eventId, skeleton, children }: EventGateProps) {
    const query = useEvent(eventId);
    const event = query.data;
    const isExpired = useClockValue((now) => event !== undefined && getEventStatus(event, now) === 'purged');

    if (!event) {
        return (
            <Screen>
                <ScreenHeader />
                <QueryFallback query={query} skeleton={skeleton} />
            </Screen>
        );
    }
    return isExpired ? <UnavailableEventMessage reason='expired' eventName={event.name} /> : children(event);
}
