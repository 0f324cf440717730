import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Event, Photo } from '../../api/types';
import { IconButton } from '../../components/molecules/IconButton';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors } from '../../theme';
import { PhotoBackdrop } from '../photos/PhotoBackdrop';
import { getTaskTitle } from '../photos/photoDescription';
import { RatingPanel } from '../ratings/RatingPanel';
import { AuthorRow } from './AuthorRow';
import { hasPhotoMenu } from './PhotoMenu';
import { PhotoPager } from './PhotoPager';
import { SwipeToClose } from './SwipeToClose';
import { ViewerControls } from './ViewerControls';
import { ZoomablePhoto } from './ZoomablePhoto';

export interface PhotoStageProps {
    event: Event;
    photos: Photo[];
    selectedIndex: number;
    selectedPhoto: Photo;
    /** Includes the photos that have not loaded yet. */
    totalCount: number;
    /** Shown below the stars. */
    footer?: ReactNode;
    onSelect(index: number): void;
    /** Called for every tap on a star. */
    onRate?(): void;
    onOpenMenu(): void;
}

/** The pager with its gestures, and the controls for the selected photo. */
export function PhotoStage(props: PhotoStageProps) {
    const { event, photos, selectedPhoto, selectedIndex, totalCount, footer, onSelect, onRate, onOpenMenu } = props;
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const { width, height } = useWindowDimensions();
    const [frame, setFrame] = useState({ y: 0, width, height });
    const [areControlsVisible, setAreControlsVisible] = useState(true);
    const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
    if (zoomedPhotoId !== null && zoomedPhotoId !== selectedPhoto.id) {
        setZoomedPhotoId(null);
    }
    const isZoomed = zoomedPhotoId !== null;
    const toggleControls = useCallback(() => setAreControlsVisible((isVisible) => !isVisible), []);

    const accessibilityActions = [
        { label: t('photos.viewer.previous'), index: selectedIndex - 1 },
        { label: t('photos.viewer.next'), index: selectedIndex + 1 },
    ]
        .filter(({ index }) => index in photos)
        .map(({ label, index }) => ({ label, onSelect: () => onSelect(index) }));

    function closeViewer() {
        navigation.goBack();
    }

    function renderPage(photo: Photo, isSelected: boolean) {
        return (
            <View style={styles.page}>
                <PhotoBackdrop photo={photo} />
                <SwipeToClose enabled={!isZoomed} onClose={closeViewer}>
                    <View style={{ top: frame.y, height: frame.height }}>
                        <ZoomablePhoto
                            photo={photo}
                            frame={frame}
                            isZoomed={isSelected && isZoomed}
                            onZoomChange={setZoomedPhotoId}
                            onTap={toggleControls}
                            accessibilityActions={isSelected ? accessibilityActions : undefined}
                        />
                    </View>
                </SwipeToClose>
            </View>
        );
    }

    const header = (
        <ScreenHeader
            leading='close'
            titleLineCount={2}
            title={getTaskTitle(event, selectedPhoto)}
            subtitle={
                totalCount > 1
                    ? t('photos.viewer.position', { position: selectedIndex + 1, total: totalCount })
                    : undefined
            }
            trailing={
                hasPhotoMenu(event, selectedPhoto) && (
                    <IconButton icon={Ellipsis} label={t('photos.viewer.menu')} onPress={onOpenMenu} />
                )
            }
        />
    );

    return (
        <View onAccessibilityEscape={closeViewer} style={styles.stage}>
            <PhotoPager
                photos={photos}
                selectedIndex={selectedIndex}
                scrollEnabled={!isZoomed}
                onSelect={onSelect}
                renderPage={renderPage}
            />
            <ViewerControls visible={areControlsVisible} header={header} onFrameLayout={setFrame}>
                <AuthorRow event={event} photo={selectedPhoto} />
                <RatingPanel event={event} photo={selectedPhoto} onRate={onRate} />
                {footer}
            </ViewerControls>
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, backgroundColor: colors.black },
    page: { flex: 1, overflow: 'hidden' },
});
