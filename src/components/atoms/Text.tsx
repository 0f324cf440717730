import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, textStyles } from '../../theme';

export type TextVariant = keyof typeof textStyles;

export interface TextProps extends NativeTextProps {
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

export function Text({ variant = 'body', color = colors.text, align, style, ...props }: TextProps) {
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
            style={[textStyles[variant], { color, textAlign: align }, style]}
            {...props}
        />
    );
}
