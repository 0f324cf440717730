import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../api/ConnectionProvider';
import type { Event, Photo } from '../../api/types';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { QueryFallback } from '../connectivity/QueryFallback';
import { useRefreshControl } from '../connectivity/useRefreshControl';
import { NewPhotosPill } from './NewPhotosPill';
import { NextPageFooter } from './NextPageFooter';
import { GRID_COLUMN_COUNT, PhotoCell } from './PhotoCell';
import { isWinningPhoto } from './photoDescription';
import { PhotoGridSkeleton } from './PhotoGridSkeleton';
import { usePhotoList, useRefreshPhotos, type PhotoListSource } from './photoListQueries';

export interface PhotoGridProps {
    event: Event;
    /** Must keep its identity between renders, or every cell renders again. */
    source: PhotoListSource;
    /** False while the grid's tab is not the selected one. */
    isActive?: boolean;
    header?: ReactElement;
    emptyState: ReactElement;
    /** Replaces the full-screen message that stands in for photos which were never loaded. */
    offlineState?: ReactElement;
    /** Set when a `ScreenFooter` follows, which then clears the home bar. */
    hasFooter?: boolean;
}

/** Within this distance of the first row, new photos appear by themselves. */
const TOP_TOLERANCE = 40;
/** About one row: thumbnails further off screen would only compete with the visible ones for a weak signal. */
const DRAW_DISTANCE = 130;
const SKELETON_ROW_COUNT = 6;

export function PhotoGrid({
    event,
    source,
    isActive = true,
    header,
    emptyState,
    offlineState,
    hasFooter = false,
}: PhotoGridProps) {
    const { id: eventId, tasks } = event;
    const navigation = useAppNavigation();
    const insets = useSafeAreaInsets();
    const isOnline = useIsOnline();
    const isInFront = useIsFocused() && isActive;
    const listRef = useRef<FlashListRef<Photo>>(null);
    const [isAtTop, setIsAtTop] = useState(true);
    const list = usePhotoList({ eventId, source, enabled: isInFront });
    const { hasPendingPage, showPendingPage } = list;
    const refreshControl = useRefreshControl(useRefreshPhotos(eventId));

    useEffect(() => {
        if (hasPendingPage && isAtTop && isInFront) {
            showPendingPage();
        }
    }, [hasPendingPage, isAtTop, isInFront, showPendingPage]);

    const openPhoto = useCallback(
        (photoId: string) => navigation.navigate('Viewer', { eventId, photoId, source }),
        [navigation, eventId, source],
    );
    const renderCell = useCallback(
        ({ item }: ListRenderItemInfo<Photo>) => (
            <PhotoCell photo={item} isWinner={isWinningPhoto(tasks, item)} onPress={openPhoto} />
        ),
        [tasks, openPhoto],
    );

    function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
        const firstRowOffset = listRef.current?.getFirstItemOffset() ?? 0;
        setIsAtTop(nativeEvent.contentOffset.y <= firstRowOffset + TOP_TOLERANCE);
    }

    function showNewPhotos() {
        // Not animated: from far down, an animation would request every thumbnail on the way.
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
        setIsAtTop(true);
    }

    const fallback =
        !isOnline && offlineState ? (
            offlineState
        ) : (
            <QueryFallback query={list} skeleton={<PhotoGridSkeleton rowCount={SKELETON_ROW_COUNT} />} />
        );

    return (
        <View style={styles.grid}>
            <FlashList
                ref={listRef}
                testID='photo-grid'
                data={list.photos}
                keyExtractor={getPhotoId}
                renderItem={renderCell}
                numColumns={GRID_COLUMN_COUNT}
                drawDistance={DRAW_DISTANCE}
                // Photos are inserted only while the top is in view, where they should push the others down.
                maintainVisibleContentPosition={{ disabled: true }}
                onScroll={handleScroll}
                onEndReached={list.loadNextPage}
                onEndReachedThreshold={1}
                refreshControl={refreshControl}
                ListHeaderComponent={header}
                ListEmptyComponent={list.photos ? emptyState : fallback}
                ListFooterComponent={
                    list.hasNextPage ? (
                        <NextPageFooter hasFailed={list.nextPageError !== null} onRetry={list.loadNextPage} />
                    ) : null
                }
                contentContainerStyle={{ flexGrow: 1, paddingBottom: hasFooter ? 0 : insets.bottom + spacing.lg }}
            />
            {list.hasNewPhotos && !isAtTop && <NewPhotosPill onPress={showNewPhotos} />}
        </View>
    );
}

function getPhotoId(photo: Photo): string {
    return photo.id;
}

const styles = StyleSheet.create({
    grid: { flex: 1 },
});
