import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { colors, radii } from '../../theme';

export interface MedalProps {
    rank: number;
    size?: number;
}

const METAL_COLORS = [colors.gold, colors.silver, colors.bronze];

export function Medal({ rank, size = 28 }: MedalProps) {
    const metalColor = METAL_COLORS[rank - 1];

    return (
        <View
            aria-hidden
            style={[styles.medal, { width: size, height: size, backgroundColor: metalColor ?? colors.selectedSurface }]}
        >
            <Text variant='chip' color={metalColor ? colors.textOnAccent : colors.text} allowFontScaling={false}>
                {rank}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    medal: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
