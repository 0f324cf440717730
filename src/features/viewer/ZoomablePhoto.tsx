import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom, type ResumableZoomRefType, type Size } from 'react-native-zoom-toolkit';

import type { Photo } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';
import { getPhotoLabel } from '../photos/photoDescription';
import { usePhotoImage } from '../photos/usePhotoImage';

const MAX_SCALE = 4;

export interface ZoomablePhotoProps {
    photo: Photo;
    /** The area that the photo fits into. A zoomed photo extends beyond it. */
    frame: Size<number>;
    isZoomed: boolean;
    /** Receives the photo's id when zooming starts, and null when it is back at its fitted size. */
    onZoomChange(zoomedPhotoId: string | null): void;
    onTap(): void;
    /** Offered to screen readers, which cannot swipe the pager. */
    accessibilityActions?: { label: string; onSelect(): void }[];
}

/** Stacks the variants, so that the best one that has loaded is seen: the thumbnail is often the only cached one. */
export const ZoomablePhoto = memo(function ZoomablePhoto({
    photo,
    frame,
    isZoomed,
    onZoomChange,
    onTap,
    accessibilityActions = [],
}: ZoomablePhotoProps) {
    const { t } = useTranslation();
    const zoom = useRef<ResumableZoomRefType>(null);
    const thumbnail = usePhotoImage(photo, 'thumbnail');
    const medium = usePhotoImage(photo, 'medium');
    const [needsOriginal, setNeedsOriginal] = useState(false);
    if (isZoomed && !needsOriginal) {
        setNeedsOriginal(true);
    }

    useEffect(() => {
        if (!isZoomed) {
            zoom.current?.reset(false);
        }
    }, [isZoomed]);

    function retryLoading() {
        thumbnail.retry();
        medium.retry();
    }

    if (thumbnail.hasFailed && medium.hasFailed) {
        return (
            <StateMessage
                icon={ImageOff}
                color={colors.secondaryText}
                title={t('photos.viewer.loadFailedTitle')}
                description={t('photos.viewer.loadFailedDescription')}
            >
                <Button variant='secondary' label={t('common.retry')} onPress={retryLoading} />
            </StateMessage>
        );
    }
    return (
        <ResumableZoom
            ref={zoom}
            extendGestures
            maxScale={MAX_SCALE}
            // Its pan gesture would otherwise take every swipe from the pager.
            panEnabled={isZoomed}
            onTap={onTap}
            onPinchStart={() => onZoomChange(photo.id)}
            onDoubleTapStart={() => onZoomChange(photo.id)}
            onGestureEnd={() => onZoomChange((zoom.current?.getState().scale ?? 1) > 1 ? photo.id : null)}
        >
            <View
                accessible
                role='img'
                aria-label={getPhotoLabel(photo, t)}
                accessibilityActions={accessibilityActions.map(({ label }) => ({ name: label, label }))}
                onAccessibilityAction={({ nativeEvent }) =>
                    accessibilityActions.find(({ label }) => label === nativeEvent.actionName)?.onSelect()
                }
                style={[fitContainer(photo.width / photo.height, frame), { backgroundColor: photo.averageColor }]}
            >
                <View aria-hidden style={styles.layers}>
                    {thumbnail.imageProps && <Image {...thumbnail.imageProps} style={StyleSheet.absoluteFill} />}
                    {medium.imageProps && <Image {...medium.imageProps} style={StyleSheet.absoluteFill} />}
                    {needsOriginal && <OriginalImage photo={photo} />}
                </View>
            </View>
        </ResumableZoom>
    );
});

function OriginalImage({ photo }: { photo: Photo }) {
    const { imageProps } = usePhotoImage(photo, 'original');
    // By default the image would be decoded at the size of its view, which is the size before zooming.
    return imageProps && <Image {...imageProps} allowDownscaling={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
    layers: { flex: 1, pointerEvents: 'none' },
});
