import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, withOpacity } from '../../theme';

export interface IconTileProps {
    icon: LucideIcon;
    color: string;
    size?: number;
    variant?: 'gradient' | 'tinted';
    borderRadius?: number;
}

const SHADE_COLORS = [withOpacity(colors.black, 0), withOpacity(colors.black, 0.3)] as const;

export function IconTile({
    icon: Icon,
    color,
    size = 56,
    variant = 'gradient',
    borderRadius = size * 0.3,
}: IconTileProps) {
    const isGradient = variant === 'gradient';
    const backgroundColor = isGradient ? color : withOpacity(color, 0.16);

    return (
        <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
            {isGradient && (
                <LinearGradient
                    colors={SHADE_COLORS}
                    start={{ x: 0.1, y: 0.1 }}
                    end={{ x: 1, y: 1 }}
                    style={StyleSheet.absoluteFill}
                />
            )}
            <View>
                <Icon size={size * 0.46} color={isGradient ? colors.textOnAccent : color} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
