import { EventGate } from '../features/access/EventGate';
import { RevealSequence } from '../features/winners/RevealSequence';
import type { RouteProps } from '../navigation/types';

export function RevealScreen({ route, navigation }: RouteProps<'Reveal'>) {
    return (
        <EventGate eventId={route.params.eventId}>
            {(event) => <RevealSequence event={event} onFinish={() => navigation.goBack()} />}
        </EventGate>
    );
}
