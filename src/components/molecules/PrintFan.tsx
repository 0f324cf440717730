import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, withOpacity } from '../../theme';

export interface PrintFanProps {
    /** The side of each print's square picture. */
    pictureSize: number;
    left: ReactNode;
    center: ReactNode;
    right: ReactNode;
}

/** Three white photo prints, fanned out like a hand of cards. */
export function PrintFan({ pictureSize, left, center, right }: PrintFanProps) {
    const margin = pictureSize * 0.055;
    const printStyle = { padding: margin, paddingBottom: margin * 3.4, borderRadius: margin * 1.6 };
    const pictureStyle = { width: pictureSize, height: pictureSize, borderRadius: margin * 0.8 };
    const prints = [
        { key: 'left', picture: left, direction: -1 },
        { key: 'right', picture: right, direction: 1 },
        { key: 'center', picture: center, direction: 0 },
    ];

    return (
        <View aria-hidden style={[styles.fan, { height: pictureSize * 1.55, width: pictureSize * 2.5 }]}>
            {prints.map(({ key, picture, direction }) => {
                const transform = [
                    { translateX: direction * pictureSize * 0.64 },
                    { translateY: Math.abs(direction) * pictureSize * 0.16 },
                    { rotate: `${direction * 11}deg` },
                    { scale: direction === 0 ? 1 : 0.92 },
                ];
                return (
                    <View key={key} style={[styles.print, printStyle, { transform }]}>
                        <View style={[styles.picture, pictureStyle]}>{picture}</View>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    fan: { alignSelf: 'center', alignItems: 'center' },
    print: {
        position: 'absolute',
        backgroundColor: colors.white,
        boxShadow: `0 10px 24px ${withOpacity(colors.black, 0.45)}`,
    },
    picture: { overflow: 'hidden' },
});
