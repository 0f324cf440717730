import { EventGate } from '../features/access/EventGate';
import { RatingQueue } from '../features/ratings/RatingQueue';
import { ViewerSkeleton } from '../features/viewer/ViewerScaffold';
import type { RouteProps } from '../navigation/types';

export function RatingQueueScreen({ route }: RouteProps<'RatingQueue'>) {
    return (
        <EventGate eventId={route.params.eventId} skeleton={<ViewerSkeleton />}>
            {(event) => <RatingQueue event={event} />}
        </EventGate>
    );
}
