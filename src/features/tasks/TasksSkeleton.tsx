import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../components/atoms/Skeleton';
import { spacing } from '../../theme';

const ROW_COUNT = 5;

export function TasksSkeleton() {
    return (
        <View style={styles.list}>
            <Skeleton width={96} height={16} />
            {Array.from({ length: ROW_COUNT }, (_, index) => (
                <Skeleton key={index} height={80} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
