import { Screen } from '../components/molecules/Screen';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { EventGate } from '../features/access/EventGate';
import { GuestList } from '../features/memberships/GuestList';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function GuestListScreen({ route }: RouteProps<'GuestList'>) {
    const { t } = useTranslation();

    return (
        <EventGate eventId={route.params.eventId}>
            {(event) => (
                <Screen>
                    <ScreenHeader title={t('settings.guests.title', { count: event.memberCount })} />
                    <GuestList eventId={event.id} />
                </Screen>
            )}
        </EventGate>
    );
}
