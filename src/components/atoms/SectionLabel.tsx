import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { Text, type TextProps } from './Text';

export function SectionLabel({ style, ...props }: TextProps) {
    return <Text role='heading' variant='chip' color={colors.secondaryText} style={[styles.label, style]} {...props} />;
}

const styles = StyleSheet.create({
    label: { letterSpacing: 1.2, textTransform: 'uppercase' },
});
