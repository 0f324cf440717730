import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/atoms/Skeleton';
import { CELL_PADDING, GRID_COLUMN_COUNT } from './PhotoCell';

export interface PhotoGridSkeletonProps {
    rowCount: number;
}

export function PhotoGridSkeleton({ rowCount }: PhotoGridSkeletonProps) {
    return (
        <View style={styles.grid}>
            {Array.from({ length: rowCount }, (_row, rowIndex) => (
                <View key={rowIndex} style={styles.row}>
                    {Array.from({ length: GRID_COLUMN_COUNT }, (_cell, columnIndex) => (
                        <Skeleton key={columnIndex} borderRadius={0} style={styles.cell} />
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: CELL_PADDING * 2, padding: CELL_PADDING },
    row: { flexDirection: 'row', gap: CELL_PADDING * 2 },
    cell: { flex: 1, aspectRatio: 1 },
});
