import { Screen } from '../components/molecules/Screen';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { EventGate } from '../features/access/EventGate';
import { ReportedPhotoList } from '../features/moderation/ReportedPhotoList';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function ReportedPhotosScreen({ route }: RouteProps<'ReportedPhotos'>) {
    const { t } = useTranslation();

    return (
        <EventGate eventId={route.params.eventId}>
            {(event) => (
                <Screen>
                    <ScreenHeader title={t('moderation.reportedPhotos.title')} />
                    <ReportedPhotoList event={event} />
                </Screen>
            )}
        </EventGate>
    );
}
