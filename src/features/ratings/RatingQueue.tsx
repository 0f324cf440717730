import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '../../api/ConnectionProvider';
import type { Event, Photo } from '../../api/types';
import { useEventStatus } from '../events/eventStatus';
import { PhotoViewer } from '../viewer/PhotoViewer';
import { usePhotoSelection } from '../viewer/usePhotoSelection';
import { ViewerFallback } from '../viewer/ViewerScaffold';
import { QueueEnded } from './QueueEnded';
import { QueueFinished } from './QueueFinished';
import { QueueNavigation } from './QueueNavigation';
import { useRatingSession } from './ratingQueueQueries';

/** Long enough to see the stars fill, and to correct a slip. */
const ADVANCE_DELAY_MS = 350;
/** The next batch is requested this many photos before the end. */
const PREFETCH_DISTANCE = 5;
const NO_PHOTOS: Photo[] = [];

export interface RatingQueueProps {
    event: Event;
}

export function RatingQueue({ event }: RatingQueueProps) {
    const hasEnded = useEventStatus(event) === 'ended';
    const [sessionNumber, setSessionNumber] = useState(0);

    if (hasEnded) {
        return <QueueEnded eventId={event.id} />;
    }
    return <SessionViewer key={sessionNumber} event={event} onRestart={() => setSessionNumber(sessionNumber + 1)} />;
}

function SessionViewer({ event, onRestart }: RatingQueueProps & { onRestart(): void }) {
    const isOnline = useIsOnline();
    const { query, nextBatch } = useRatingSession(event.id);
    const session = query.data;
    const photos = session?.photos ?? NO_PHOTOS;
    const remainingCount = session?.remainingCount ?? 0;
    const totalCount = photos.length + remainingCount;
    const { selectedIndex, selectIndex } = usePhotoSelection({ photos, maxIndex: photos.length });
    const selectedPhotoId = photos[selectedIndex]?.id;
    // A new object for each tap on a star, so that a correction restarts the delay.
    const [lastTap, setLastTap] = useState<{ photoId: string | undefined } | null>(null);
    if (lastTap && lastTap.photoId !== selectedPhotoId) {
        setLastTap(null);
    }

    const selectNextPhoto = useEffectEvent(() => selectIndex(selectedIndex + 1));
    useEffect(() => {
        if (!lastTap) {
            return undefined;
        }
        const timer = setTimeout(() => selectNextPhoto(), ADVANCE_DELAY_MS);
        return () => clearTimeout(timer);
    }, [lastTap]);

    function loadNextBatch() {
        if (session && remainingCount > 0 && !nextBatch.isPending) {
            nextBatch.mutate(session);
        }
    }

    // Runs for each photo near the end, so that a request that failed is repeated.
    const prefetchNextBatch = useEffectEvent(loadNextBatch);
    useEffect(() => {
        if (isOnline && selectedIndex >= photos.length - PREFETCH_DISTANCE) {
            prefetchNextBatch();
        }
    }, [isOnline, selectedIndex, photos.length]);

    if (!session) {
        return <ViewerFallback query={query} />;
    }
    return (
        <PhotoViewer
            event={event}
            photos={photos}
            selectedIndex={selectedIndex}
            totalCount={totalCount}
            onSelect={selectIndex}
            onRate={() => setLastTap({ photoId: selectedPhotoId })}
            footer={<QueueNavigation selectedIndex={selectedIndex} totalCount={totalCount} onSelect={selectIndex} />}
            fallback={
                remainingCount > 0 ? (
                    <ViewerFallback query={{ error: nextBatch.error, refetch: loadNextBatch }} />
                ) : (
                    <QueueFinished
                        photos={photos}
                        onPrevious={() => selectIndex(photos.length - 1)}
                        onRestart={onRestart}
                    />
                )
            }
        />
    );
}
