import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useMemo, useState } from 'react';

import type { Event, Photo } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation, type ViewerSource } from '../../navigation/types';
import { colors } from '../../theme';
import { getPhotoCount } from '../photos/photoDescription';
import { usePhotoList, type PhotoListSource } from '../photos/photoListQueries';
import { usePhoto } from '../photos/photoQueries';
import { PhotoViewer } from './PhotoViewer';
import { usePhotoSelection } from './usePhotoSelection';
import { ViewerFallback, ViewerScaffold } from './ViewerScaffold';

/** The next page is requested this many photos before the end. */
const PREFETCH_DISTANCE = 10;

export interface SourceViewerProps<Source extends ViewerSource = ViewerSource> {
    event: Event;
    photoId: string;
    source: Source;
}

/** Loads the photos of `source` and opens on `photoId`. */
export function SourceViewer({ event, photoId, source }: SourceViewerProps) {
    return source.type === 'single' ? (
        <SinglePhotoViewer event={event} photoId={photoId} />
    ) : (
        <PhotoListViewer event={event} photoId={photoId} source={source} />
    );
}

function SinglePhotoViewer({ event, photoId }: Omit<SourceViewerProps, 'source'>) {
    const query = usePhoto(event.id, photoId);
    const photos = useMemo(() => (query.data ? [query.data] : []), [query.data]);

    if (query.data === undefined) {
        return <ViewerFallback query={query} />;
    }
    return <LoadedViewer event={event} photoId={photoId} photos={photos} totalCount={1} />;
}

function PhotoListViewer({ event, photoId, source }: SourceViewerProps<PhotoListSource>) {
    const list = usePhotoList({ eventId: event.id, source });
    const { photos } = list;

    if (!photos) {
        return <ViewerFallback query={list} />;
    }
    return (
        <LoadedViewer
            event={event}
            photoId={photoId}
            photos={photos}
            totalCount={list.hasNextPage ? Math.max(photos.length, getPhotoCount(event, source)) : photos.length}
            onEndReached={list.loadNextPage}
        />
    );
}

interface LoadedViewerProps extends Omit<SourceViewerProps, 'source'> {
    photos: Photo[];
    totalCount: number;
    onEndReached?(): void;
}

function LoadedViewer({ event, photoId, photos, totalCount, onEndReached }: LoadedViewerProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { selectedIndex, selectIndex } = usePhotoSelection({
        photos,
        initialPhotoId: photoId,
        maxIndex: photos.length - 1,
    });
    const [hasHiddenPhoto, setHasHiddenPhoto] = useState(false);

    // A user who has emptied the list needs no message about it.
    useEffect(() => {
        if (hasHiddenPhoto && photos.length === 0) {
            navigation.goBack();
        }
    }, [hasHiddenPhoto, photos.length, navigation]);

    // Runs for each photo near the end, so that the next swipe repeats a request that failed.
    useEffect(() => {
        if (selectedIndex >= photos.length - PREFETCH_DISTANCE) {
            onEndReached?.();
        }
    }, [selectedIndex, photos.length, onEndReached]);

    return (
        <PhotoViewer
            event={event}
            photos={photos}
            selectedIndex={selectedIndex}
            totalCount={totalCount}
            onSelect={selectIndex}
            onPhotoHidden={() => setHasHiddenPhoto(true)}
            fallback={
                <ViewerScaffold>
                    <StateMessage
                        icon={ImageOff}
                        color={colors.secondaryText}
                        title={t('photos.viewer.unavailableTitle')}
                        description={t('errors.photo_not_found')}
                    >
                        <Button variant='secondary' label={t('common.back')} onPress={() => navigation.goBack()} />
                    </StateMessage>
                </ViewerScaffold>
            }
        />
    );
}
