import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { FadeInView } from '../../components/atoms/FadeInView';
import { Skeleton } from '../../components/atoms/Skeleton';
import { useAppNavigation } from '../../navigation/types';
import { radii, spacing } from '../../theme';
import { useEventStatus } from '../events/eventStatus';
import { sortEvents } from './eventOrder';
import { EventRow } from './EventRow';
import { LIVE_CARD_HEIGHT, LiveEventCard } from './LiveEventCard';

export interface EventListProps {
    events: Event[];
}

export function EventList({ events }: EventListProps) {
    const sortedEvents = useClockValue((now) => sortEvents(events, now));

    return (
        <View style={styles.list}>
            {sortedEvents.map((event, index) => (
                <FadeInView key={event.id} index={index}>
                    <EventListItem event={event} />
                </FadeInView>
            ))}
        </View>
    );
}

function EventListItem({ event }: { event: Event }) {
    const navigation = useAppNavigation();
    const Item = useEventStatus(event) === 'live' ? LiveEventCard : EventRow;

    return <Item event={event} onPress={() => navigation.navigate('Event', { eventId: event.id })} />;
}

export function EventListSkeleton() {
    return (
        <View style={styles.list}>
            <Skeleton height={LIVE_CARD_HEIGHT} borderRadius={radii.lg} />
            <Skeleton height={102} borderRadius={radii.lg} />
            <Skeleton height={102} borderRadius={radii.lg} />
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md + 2 },
});
