import { EventGate } from '../features/access/EventGate';
import { EventSkeleton } from '../features/eventTabs/EventSkeleton';
import { EventTabs } from '../features/eventTabs/EventTabs';
import type { RouteProps } from '../navigation/types';

export function EventScreen({ route }: RouteProps<'Event'>) {
    const { eventId, tab } = route.params;

    return (
        <EventGate eventId={eventId} skeleton={<EventSkeleton />}>
            {(event) => <EventTabs key={`${event.id}-${tab}`} event={event} initialTab={tab} />}
        </EventGate>
    );
}
