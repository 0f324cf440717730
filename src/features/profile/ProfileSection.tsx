import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../components/atoms/SectionLabel';
import { spacing } from '../../theme';

export interface ProfileSectionProps {
    title: string;
    children: ReactNode;
}

export function ProfileSection({ title, children }: ProfileSectionProps) {
    return (
        <View>
            <SectionLabel style={styles.label}>{title}</SectionLabel>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    label: { marginTop: spacing.md, marginBottom: spacing.xs },
});
