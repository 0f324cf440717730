import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
    background: '#1A1A2E',
    surface: '#16213E',
    selectedSurface: '#2A3460',
    insetSurface: '#15152A',
    border: '#2A2A4A',
    strongBorder: '#3A3A5A',
    text: '#FFFFFF',
    secondaryText: '#B0B0C0',
    mutedText: '#9494A8',
    textOnAccent: '#1A1A2E',
    primary: '#FF6B6B',
    secondary: '#4ECDC4',
    warning: '#FFA502',
    violet: '#C084FC',
    gold: '#FFD166',
    silver: '#C9D1E0',
    bronze: '#E0A071',
    success: '#2ED573',
    error: '#FF4757',
    /** `error` is below a contrast of 4.5 on tinted surfaces, so text uses this lighter red. */
    errorText: '#FF8A94',
    black: '#000000',
    white: '#FFFFFF',
} as const;

export const accentColors = [colors.primary, colors.warning, colors.violet, colors.secondary, colors.gold] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const fontFamilies = {
    display: 'Fredoka_700Bold',
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
} as const;

export const textStyles = {
    display: { fontFamily: fontFamilies.display, fontSize: 34, lineHeight: 40 },
    title: { fontFamily: fontFamilies.display, fontSize: 26, lineHeight: 31 },
    heading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 25 },
    button: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
    rowTitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
    label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
    body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
    caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
    chip: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const motion = {
    pressedScale: 0.96,
    spring: { damping: 18, stiffness: 320, mass: 0.6 },
    staggerMs: 70,
    enterMs: 320,
} as const;

/** `color` is `#rrggbb`; `opacity` is from 0 to 1. */
export function withOpacity(color: string, opacity: number): string {
    const alpha = Math.round(opacity * 255);
    return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

/** The accent border and shadow that mark the one or two things to do next. */
export function getGlowStyle(accent: string): ViewStyle {
    return { borderColor: withOpacity(accent, 0.5), boxShadow: `0 6px 18px ${withOpacity(accent, 0.22)}` };
}

/** Maps a name or an id to the same accent on every phone. */
export function getAccentColor(seed: string): string {
    const codePointSum = Array.from(seed).reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
    return accentColors[codePointSum % accentColors.length] ?? colors.primary;
}
