import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { getPhotoCacheKey, getPhotoUrl, type PhotoVariant } from './photoSource';

export interface PhotoImageProps {
    photo: Photo;
    variant: PhotoVariant;
    blurRadius?: number;
    /** Gives the size and the corner radius. */
    style?: StyleProp<ViewStyle>;
}

/** Fills its frame with a photo, which fades in over its average colour. The enclosing control carries the label. */
export function PhotoImage({ photo, variant, blurRadius, style }: PhotoImageProps) {
    const { apiBaseUrl } = useServices();

    return (
        <View aria-hidden style={[styles.frame, { backgroundColor: photo.averageColor }, style]}>
            <Image
                source={{ uri: getPhotoUrl(apiBaseUrl, photo, variant), cacheKey: getPhotoCacheKey(photo.id, variant) }}
                recyclingKey={photo.id}
                blurRadius={blurRadius}
                transition={200}
                alt=''
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
});
