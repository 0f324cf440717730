import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, textStyles } from '../../theme';

export type TextVariant = keyof typeof textStyles;

// With a fixed line height, `adjustsFontSizeToFit` shrinks text to 4 pt on iOS whenever its frame is rounded down.
export interface TextProps extends Omit<NativeTextProps, 'adjustsFontSizeToFit'> {
    variant?: TextVariant;
    color?: string;
    align?: 'left' | 'center' | 'right';
}

/** Large type and compact labels grow less with the system setting than running text, as in the system's own apps. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
    display: 1.3,
    title: 1.4,
    heading: 1.5,
    button: 1.5,
    label: 1.5,
    chip: 1.5,
    rowTitle: 2,
    body: 2,
    caption: 2,
};

/** The `maxFontSizeMultiplier` of a single line in a narrow column, such as a tab's label. */
export const NARROW_COLUMN_MAX_FONT_SCALE = 1.2;

export function Text({ variant = 'body', color = colors.text, align, style, ...props }: TextProps) {
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            style={[textStyles[variant], { color, textAlign: align }, style]}
            {...props}
        />
    );
}
