import { StyleSheet, View } from 'react-native';

import { colors, radii, withOpacity } from '../../theme';

export interface ProgressTrackProps {
    /** From 0 to 1. */
    fraction: number;
    label: string;
    color?: string;
}

export function ProgressTrack({ fraction, label, color = colors.primary }: ProgressTrackProps) {
    const percentage = Math.round(fraction * 100);

    return (
        <View
            accessible
            role='progressbar'
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        height: 8,
        borderRadius: radii.pill,
        backgroundColor: withOpacity(colors.white, 0.14),
        overflow: 'hidden',
    },
    fill: { height: '100%', borderRadius: radii.pill },
});
