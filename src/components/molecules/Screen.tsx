import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '../atoms/Backdrop';

export interface ScreenProps {
    /** Usually a `ScreenHeader`, a `ScreenBody` and a `ScreenFooter`. */
    children: ReactNode;
}

/** Draws the backdrop and clears the status bar. The last child clears the home bar. */
export function Screen({ children }: ScreenProps) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <Backdrop />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
