import { Screen } from '../components/molecules/Screen';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { EventGate } from '../features/access/EventGate';
import { EventSettings } from '../features/settings/EventSettings';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function EventSettingsScreen({ route }: RouteProps<'EventSettings'>) {
    const { t } = useTranslation();

    return (
        <EventGate eventId={route.params.eventId}>
            {(event) => (
                <Screen>
                    <ScreenHeader title={t('settings.title')} />
                    <EventSettings event={event} />
                </Screen>
            )}
        </EventGate>
    );
}
