import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';

export interface CaptureLayoutProps {
    picture: ReactNode;
    /** The controls. */
    children: ReactNode;
}

/** The sensor's proportions, so that the viewfinder shows what the photo will hold. */
const SENSOR_ASPECT_RATIO = 3 / 4;

/** Keeps the picture in one place from the viewfinder to the review. */
export function CaptureLayout({ picture, children }: CaptureLayoutProps) {
    return (
        <>
            <View style={styles.picture}>{picture}</View>
            <View style={styles.controls}>{children}</View>
        </>
    );
}

const styles = StyleSheet.create({
    picture: {
        width: '100%',
        aspectRatio: SENSOR_ASPECT_RATIO,
        flexShrink: 1,
        alignSelf: 'center',
        borderRadius: radii.lg,
        overflow: 'hidden',
    },
    controls: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.md,
        minHeight: 110,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.md,
    },
});
