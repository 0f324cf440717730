import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { colors } from '../../theme';
import type { UploadEntry } from './uploadEntry';

export interface UploadImageProps {
    entry: UploadEntry;
    /** Gives the size and the corner radius. */
    style?: StyleProp<ViewStyle>;
}

/** Fills its frame with a queued photo. The enclosing control carries the label. */
export function UploadImage({ entry, style }: UploadImageProps) {
    const { photoFiles } = useServices();

    return (
        <View aria-hidden style={[styles.frame, style]}>
            <Image
                source={{ uri: photoFiles.getFileUri(entry.fileName) }}
                recyclingKey={entry.id}
                cachePolicy='memory'
                transition={200}
                alt=''
                style={StyleSheet.absoluteFill}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden', backgroundColor: colors.selectedSurface },
});
