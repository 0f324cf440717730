import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton } from '../../components/atoms/Skeleton';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { colors, radii, spacing } from '../../theme';
import { QueryFallback, type QueryFallbackProps } from '../connectivity/QueryFallback';

export interface ViewerScaffoldProps {
    children: ReactNode;
}

/** The viewer's black screen and close button, for the states without a photo. */
export function ViewerScaffold({ children }: ViewerScaffoldProps) {
    const insets = useSafeAreaInsets();

    return (
        <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
            <ScreenHeader leading='close' />
            {children}
        </View>
    );
}

export interface ViewerFallbackProps {
    query: QueryFallbackProps['query'];
}

/** Stands in for photos that have not loaded. */
export function ViewerFallback({ query }: ViewerFallbackProps) {
    return (
        <ViewerScaffold>
            <QueryFallback query={query} skeleton={<ViewerSkeleton />} />
        </ViewerScaffold>
    );
}

export function ViewerSkeleton() {
    return (
        <View style={styles.skeleton}>
            <Skeleton borderRadius={0} style={styles.photo} />
            <View style={styles.author}>
                <Skeleton width={38} height={38} borderRadius={radii.pill} />
                <Skeleton width={120} height={18} />
            </View>
            <Skeleton width={250} height={40} style={styles.stars} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.black },
    skeleton: { flex: 1, gap: spacing.lg, paddingBottom: spacing.xxl },
    photo: { flex: 1 },
    author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.gutter },
    stars: { alignSelf: 'center' },
});
