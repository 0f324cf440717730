import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { EmptyGallery, EmptyTaskFilter } from './GalleryEmptyState';
import { PhotoGrid } from './PhotoGrid';
import type { PhotoListSource } from './photoListQueries';
import { TaskFilterChips } from './TaskFilterChips';

export interface GalleryTabProps {
    event: Event;
    isActive: boolean;
}

export function GalleryTab({ event, isActive }: GalleryTabProps) {
    const [selectedTaskId, setSelectedTaskId] = useState<string>();
    // The host may have deleted the selected task.
    const task = event.tasks.find(({ id }) => id === selectedTaskId);
    const taskId = task?.id;
    const source = useMemo<PhotoListSource>(() => ({ type: 'gallery', taskId }), [taskId]);

    return (
        <View style={styles.tab}>
            <TaskFilterChips event={event} selectedTaskId={taskId} onSelect={setSelectedTaskId} />
            <PhotoGrid
                key={taskId ?? 'all'}
                event={event}
                source={source}
                isActive={isActive}
                emptyState={
                    task ? (
                        <EmptyTaskFilter task={task} onShowAll={() => setSelectedTaskId(undefined)} />
                    ) : (
                        <EmptyGallery event={event} />
                    )
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    tab: { flex: 1 },
});
