import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';

import type { Event } from '../api/types';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { StateMessage } from '../components/molecules/StateMessage';
import { EventGate } from '../features/access/EventGate';
import { EditEventForm } from '../features/eventForm/EditEventForm';
import { FormSkeleton } from '../features/eventForm/FormSkeleton';
import { useEventStatus } from '../features/events/eventStatus';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';
import { colors } from '../theme';

export function EditEventScreen({ route }: RouteProps<'EditEvent'>) {
    return (
        <EventGate eventId={route.params.eventId} skeleton={<FormSkeleton heights={[80, 44, 104, 96]} />}>
            {(event) => <EditEventContent event={event} />}
        </EventGate>
    );
}

function EditEventContent({ event }: { event: Event }) {
    const { t, formatRange } = useTranslation();
    const status = useEventStatus(event);
    // A start while the form is open must not take the input away. The server then refuses the save, with its reason.
    const [isLocked] = useState(status !== 'upcoming');

    return (
        <Screen>
            <ScreenHeader title={t('create.editEvent.title')} />
            {isLocked ? (
                <ScreenBody>
                    <StateMessage
                        icon={Lock}
                        color={colors.warning}
                        title={event.name}
                        description={`${formatRange(event.startsAt, event.endsAt)}\n\n${t('errors.event_started')}`}
                    />
                </ScreenBody>
            ) : (
                <EditEventForm event={event} />
            )}
        </Screen>
    );
}
