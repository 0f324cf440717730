import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event, Task } from '../../api/types';
import { SectionLabel } from '../../components/atoms/SectionLabel';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { useTaskState } from '../tasks/taskState';
import { getPhotoCount } from './photoDescription';
import { PhotoGrid } from './PhotoGrid';
import type { PhotoListSource } from './photoListQueries';

export interface TaskPhotoGridProps {
    event: Event;
    task: Task;
    /** Scrolls with the grid, and brings its own gutters. */
    header: ReactElement;
    /** Set when a `ScreenFooter` follows, which then clears the home bar. */
    hasFooter: boolean;
}

const EMPTY_MESSAGE_KEYS = {
    upcoming: 'photos.empty.otherGuestsUpcoming',
    open: 'photos.empty.otherGuestsOpen',
    closed: 'photos.empty.otherGuestsClosed',
} as const;

/** The one scrolling list of a task's screen: its header, then the other guests' photos. */
export function TaskPhotoGrid({ event, task, header, hasFooter }: TaskPhotoGridProps) {
    const { t } = useTranslation();
    const state = useTaskState(task);
    const source = useMemo<PhotoListSource>(() => ({ type: 'otherGuests', taskId: task.id }), [task.id]);

    return (
        <PhotoGrid
            event={event}
            source={source}
            hasFooter={hasFooter}
            header={
                <View>
                    {header}
                    <SectionLabel style={styles.label}>
                        {t('photos.fromOtherGuests', { count: getPhotoCount(event, source) })}
                    </SectionLabel>
                </View>
            }
            emptyState={<GridMessage icon={Images} message={t(EMPTY_MESSAGE_KEYS[state])} />}
            offlineState={<GridMessage icon={WifiOff} message={t('common.offlineDescription')} />}
        />
    );
}

function GridMessage({ icon: Icon, message }: { icon: LucideIcon; message: string }) {
    return (
        <View style={styles.message}>
            <Icon size={28} color={colors.mutedText} />
            <Text color={colors.secondaryText} align='center'>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter, paddingBottom: spacing.md },
    message: {
        alignItems: 'center',
        gap: spacing.sm,
        marginHorizontal: spacing.gutter,
        padding: spacing.xl,
        borderRadius: radii.lg,
        borderWidth: 1.5,
        borderStyle: 'dashed',
        borderColor: colors.strongBorder,
    },
});
