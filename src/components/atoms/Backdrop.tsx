import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../theme';

const GRADIENTS = [
    { color: colors.primary, opacity: 0.17, cx: '8%', cy: '2%' },
    { color: colors.violet, opacity: 0.13, cx: '100%', cy: '34%' },
    { color: colors.secondary, opacity: 0.11, cx: '5%', cy: '100%' },
];

/** Fills its parent with the navy stage and its three soft lights. */
export const Backdrop = memo(function Backdrop() {
    const idPrefix = useId();

    return (
        <View aria-hidden style={styles.backdrop}>
            <Svg width='100%' height='100%' viewBox='0 0 100 200' preserveAspectRatio='none'>
                <Defs>
                    {GRADIENTS.map(({ color, opacity, cx, cy }, index) => (
                        <RadialGradient key={color} id={`${idPrefix}${index}`} cx={cx} cy={cy} fx={cx} fy={cy} r='62%'>
                            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                            <Stop offset={1} stopColor={color} stopOpacity={0} />
                        </RadialGradient>
                    ))}
                </Defs>
                {GRADIENTS.map(({ color }, index) => (
                    <Rect key={color} width={100} height={200} fill={`url(#${idPrefix}${index})`} />
                ))}
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.background, pointerEvents: 'none' },
});
