import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import QrCode from 'lucide-react-native/icons/qr-code';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { Chip } from '../../components/atoms/Chip';
import { SectionLabel } from '../../components/atoms/SectionLabel';
import { ListRow } from '../../components/molecules/ListRow';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, spacing } from '../../theme';
import { useEventStatus } from '../events/eventStatus';
import { useEventStatistics } from './settingsQueries';

export interface EventSettingsLinksProps {
    event: Event;
}

export function EventSettingsLinks({ event }: EventSettingsLinksProps) {
    const { t, formatDate, formatNumber } = useTranslation();
    const navigation = useAppNavigation();
    const hasStarted = useEventStatus(event) !== 'upcoming';
    const reportedPhotoCount = useEventStatistics(event.id).data?.reportedPhotoCount ?? 0;
    const params = { eventId: event.id };

    return (
        <View>
            <SectionLabel style={styles.label}>{t('settings.eventSection')}</SectionLabel>
            <ListRow
                icon={Calendar}
                title={t('settings.nameAndTimes')}
                value={hasStarted ? t('settings.locked') : formatDate(event.startsAt)}
                onPress={() => navigation.navigate('EditEvent', params)}
            />
            <ListRow
                icon={ListChecks}
                title={t('settings.tasks')}
                value={formatNumber(event.tasks.length)}
                onPress={() => navigation.navigate('EditTasks', params)}
            />
            <ListRow
                icon={QrCode}
                title={t('settings.invitation')}
                value={event.joinCode}
                onPress={() => navigation.navigate('ShareEvent', params)}
            />
            <ListRow
                icon={Download}
                title={t('settings.downloadAll')}
                onPress={() => navigation.navigate('DownloadAll', params)}
            />
            <ListRow
                icon={Flag}
                title={t('moderation.reportedPhotos.title')}
                trailing={
                    reportedPhotoCount > 0 ? (
                        <Chip
                            variant='solid'
                            color={colors.warning}
                            label={t('settings.openReports', { count: reportedPhotoCount })}
                        />
                    ) : undefined
                }
                onPress={() => navigation.navigate('ReportedPhotos', params)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    label: { marginTop: spacing.sm },
});
