import { EventGate } from '../features/access/EventGate';
import { SourceViewer } from '../features/viewer/SourceViewer';
import { ViewerSkeleton } from '../features/viewer/ViewerScaffold';
import type { RouteProps } from '../navigation/types';

export function ViewerScreen({ route }: RouteProps<'Viewer'>) {
    const { eventId, photoId, source } = route.params;

    return (
        <EventGate eventId={eventId} skeleton={<ViewerSkeleton />}>
            {(event) => <SourceViewer key={photoId} event={event} photoId={photoId} source={source} />}
        </EventGate>
    );
}
