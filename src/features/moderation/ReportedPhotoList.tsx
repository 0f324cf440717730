import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type { Event, Photo } from '../../api/types';
import { FadeInView } from '../../components/atoms/FadeInView';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Text } from '../../components/atoms/Text';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii } from '../../theme';
import { useSheetItem } from '../../utils/useSheetItem';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useRefreshControl } from '../connectivity/useRefreshControl';
import { useReportedPhotos } from './moderationQueries';
import { RemoveReportedPhotoSheet } from './RemoveReportedPhotoSheet';
import { ReportedPhotoCard } from './ReportedPhotoCard';

export interface ReportedPhotoListProps {
    event: Event;
}

export function ReportedPhotoList({ event }: ReportedPhotoListProps) {
    const { t } = useTranslation();
    const query = useReportedPhotos(event.id);
    const refreshControl = useRefreshControl(query.refetch);
    const removal = useSheetItem<Photo>();
    const reports = query.data;

    return (
        <>
            <ScreenBody refreshControl={refreshControl}>
                {!reports && (
                    <QueryFallback query={query} skeleton={<Skeleton height={400} borderRadius={radii.lg} />} />
                )}
                {reports?.length === 0 && (
                    <StateMessage
                        icon={ShieldCheck}
                        title={t('moderation.reportedPhotos.emptyTitle')}
                        description={t('moderation.reportedPhotos.emptyDescription')}
                    />
                )}
                {reports && reports.length > 0 && (
                    <Text color={colors.secondaryText}>{t('moderation.reportedPhotos.description')}</Text>
                )}
                {reports?.map((report, index) => (
                    <FadeInView key={report.photo.id} index={index}>
                        <ReportedPhotoCard
                            report={report}
                            taskTitle={event.tasks.find(({ id }) => id === report.photo.taskId)?.title}
                            onRemove={() => removal.open(report.photo)}
                        />
                    </FadeInView>
                ))}
            </ScreenBody>
            {removal.item && (
                <RemoveReportedPhotoSheet
                    key={removal.key}
                    photo={removal.item}
                    visible={removal.visible}
                    onClose={removal.close}
                />
            )}
        </>
    );
}
