import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '../../api/types';
import { colors, withOpacity } from '../../theme';
import type { PhotoVariant } from './photoSource';
import { usePhotoImage } from './usePhotoImage';

export interface PhotoImageProps {
    photo: Photo;
    variant: PhotoVariant;
    blurRadius?: number;
    /** Gives the size and the corner radius. */
    style?: StyleProp<ViewStyle>;
}

/** Fills its frame with a photo, which fades in over its average colour. The enclosing control carries the label. */
export function PhotoImage({ photo, variant, blurRadius, style }: PhotoImageProps) {
    const { imageProps, hasFailed } = usePhotoImage(photo, variant);

    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: photo.averageColor }, style]}>
            {imageProps && <Image {...imageProps} blurRadius={blurRadius} style={StyleSheet.absoluteFill} />}
            {hasFailed && (
                <View testID='photo-load-failure' style={styles.failure}>
                    <ImageOff size={24} color={colors.secondaryText} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    failure: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: withOpacity(colors.selectedSurface, 0.85),
    },
});
