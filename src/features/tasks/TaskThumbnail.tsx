import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/ConnectionProvider';
import type { Task } from '../../api/types';
import { IconTile } from '../../components/atoms/IconTile';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii } from '../../theme';
import { PhotoImage } from '../photos/PhotoImage';
import type { UploadEntry } from '../uploads/uploadEntry';
import { UploadImage } from '../uploads/UploadImage';
import { getUploadPhase, PHASE_APPEARANCES } from '../uploads/uploadPresentation';
import { getTaskAppearance } from './taskAppearance';
import type { TaskState } from './taskState';

export interface TaskThumbnailProps {
    task: Task;
    state: TaskState;
    entry: UploadEntry | undefined;
}

interface BadgedImageProps {
    icon: LucideIcon;
    color: string;
    children: ReactNode;
}

export const THUMBNAIL_SIZE = 54;

function BadgedImage({ icon: Icon, color, children }: BadgedImageProps) {
    const { t } = useTranslation();

    return (
        <View accessible role='img' aria-label={t('tasks.ownPhoto')}>
            {children}
            <View style={[styles.badge, { backgroundColor: color }]}>
                <Icon size={12} strokeWidth={3} color={colors.textOnAccent} />
            </View>
        </View>
    );
}

/** The member's own photo with its status, or the task's icon while there is none. */
export function TaskThumbnail({ task, state, entry }: TaskThumbnailProps) {
    const isOnline = useIsOnline();

    if (entry) {
        return (
            <BadgedImage {...PHASE_APPEARANCES[getUploadPhase(entry, isOnline)]}>
                <UploadImage entry={entry} style={styles.image} />
            </BadgedImage>
        );
    }
    if (task.ownPhoto) {
        const { isWinner } = task.ownPhoto;
        return (
            <BadgedImage icon={isWinner ? Crown : Check} color={isWinner ? colors.gold : colors.success}>
                <PhotoImage photo={task.ownPhoto} variant='thumbnail' style={styles.image} />
            </BadgedImage>
        );
    }
    const { icon, color } = getTaskAppearance(task.category);
    return (
        <IconTile
            icon={state === 'upcoming' ? Lock : icon}
            color={state === 'closed' ? colors.mutedText : color}
            variant={state === 'open' ? 'gradient' : 'tinted'}
            size={THUMBNAIL_SIZE}
            borderRadius={radii.sm}
        />
    );
}

const styles = StyleSheet.create({
    image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.sm },
    badge: {
        position: 'absolute',
        right: -6,
        bottom: -6,
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.surface,
    },
});
