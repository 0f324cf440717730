import { interpolateColor } from 'react-native-reanimated';

import { Text } from '../../components/atoms/Text';
import { colors, fontFamilies } from '../../theme';

const BRAND_NAME = 'Knipsfest';

const LETTERS = Array.from(BRAND_NAME, (letter, index) => ({
    letter,
    color: interpolateColor(index, [0, BRAND_NAME.length - 1], [colors.primary, colors.warning]),
}));

export interface BrandNameProps {
    fontSize: number;
}

/** The app's name, in a gradient from coral to orange. */
export function BrandName({ fontSize }: BrandNameProps) {
    const style = { fontFamily: fontFamilies.display, fontSize, lineHeight: fontSize * 1.25 };

    return (
        <Text role='heading' allowFontScaling={false} style={style}>
            {LETTERS.map(({ letter, color }, index) => (
                <Text key={index} color={color} style={style}>
                    {letter}
                </Text>
            ))}
        </Text>
    );
}
