import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';

import { ProgressTrack } from '../../components/atoms/ProgressTrack';
import { Button } from '../../components/molecules/Button';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';

export interface QueueNavigationProps {
    selectedIndex: number;
    totalCount: number;
    onSelect(index: number): void;
}

export function QueueNavigation({ selectedIndex, totalCount, onSelect }: QueueNavigationProps) {
    const { t } = useTranslation();

    return (
        <View style={styles.row}>
            <IconButton
                icon={ChevronLeft}
                color={colors.secondary}
                label={t('photos.viewer.previous')}
                disabled={selectedIndex === 0}
                onPress={() => onSelect(selectedIndex - 1)}
            />
            <View style={styles.progress}>
                <ProgressTrack
                    fraction={(selectedIndex + 1) / totalCount}
                    label={t('ratings.queue.progress')}
                    color={colors.gold}
                />
            </View>
            <Button
                variant='ghost'
                size='small'
                label={t('ratings.queue.skip')}
                onPress={() => onSelect(selectedIndex + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginHorizontal: -spacing.md },
    progress: { flex: 1 },
});
