import { StyleSheet, View } from 'react-native';

import { colors, getAccentColor, radii } from '../../theme';
import { Text } from './Text';

export interface AvatarProps {
    name: string;
    size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps) {
    const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();

    return (
        <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getAccentColor(name) }]}>
            <Text
                variant='heading'
                color={colors.textOnAccent}
                allowFontScaling={false}
                style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
            >
                {initial}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
