import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/types';
import { usePhotoImage } from './usePhotoImage';

export interface PhotoBackdropProps {
    photo: Photo;
}

const BLUR_RADIUS = 40;

/** Fills its parent with a dim, blurred copy of a photo, for the area that the photo itself leaves empty. */
export const PhotoBackdrop = memo(function PhotoBackdrop({ photo }: PhotoBackdropProps) {
    const { imageProps } = usePhotoImage(photo, 'thumbnail');

    return (
        <View aria-hidden style={styles.backdrop}>
            {imageProps && <Image {...imageProps} blurRadius={BLUR_RADIUS} style={StyleSheet.absoluteFill} />}
        </View>
    );
});

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, opacity: 0.45, pointerEvents: 'none' },
});
