import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/atoms/Skeleton';
import { radii, spacing } from '../../theme';

export interface MemberRowsSkeletonProps {
    rowCount: number;
}

export function MemberRowsSkeleton({ rowCount }: MemberRowsSkeletonProps) {
    return Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} borderRadius={radii.pill} />
            <View style={styles.texts}>
                <Skeleton width='45%' height={14} />
                <Skeleton width='25%' height={10} />
            </View>
        </View>
    ));
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: 61 },
    texts: { flex: 1, gap: spacing.sm },
});
