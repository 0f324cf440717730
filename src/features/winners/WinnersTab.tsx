import type { Event } from '../../api/types';
import { useEventStatus } from '../events/eventStatus';
import { ResultList } from './ResultList';
import { WinnersCountdown } from './WinnersCountdown';

export interface WinnersTabProps {
    event: Event;
    isActive: boolean;
}

export function WinnersTab({ event, isActive }: WinnersTabProps) {
    const hasEnded = useEventStatus(event) === 'ended';

    return hasEnded ? <ResultList event={event} isActive={isActive} /> : <WinnersCountdown event={event} />;
}
