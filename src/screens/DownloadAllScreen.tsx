import { Screen } from '../components/molecules/Screen';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { EventGate } from '../features/access/EventGate';
import { DownloadFlow } from '../features/downloads/DownloadFlow';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function DownloadAllScreen({ route, navigation }: RouteProps<'DownloadAll'>) {
    const { t } = useTranslation();

    return (
        <EventGate eventId={route.params.eventId}>
            {(event) => (
                <Screen>
                    <ScreenHeader title={t('downloads.title')} subtitle={event.name} />
                    <DownloadFlow event={event} onDone={() => navigation.goBack()} />
                </Screen>
            )}
        </EventGate>
    );
}
