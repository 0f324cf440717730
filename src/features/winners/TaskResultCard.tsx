import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../api/types';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, radii, spacing } from '../../theme';
import { getTaskAppearance } from '../tasks/taskAppearance';
import { RunnerUp } from './RunnerUp';
import { hasWinner, type TaskResult } from './taskResults';
import { WinningPhoto } from './WinningPhoto';

export interface TaskResultCardProps {
    result: TaskResult;
}

export function TaskResultCard({ result }: TaskResultCardProps) {
    const navigation = useAppNavigation();

    function openPhoto(photo: Photo) {
        navigation.navigate('Viewer', { eventId: photo.eventId, photoId: photo.id, source: { type: 'single' } });
    }

    return (
        <Card accent={hasWinner(result) ? colors.gold : undefined} style={styles.card}>
            {/* Clipping the card itself would cut off its glow. */}
            <View style={styles.clip}>
                {hasWinner(result) ? (
                    <WinningPhoto result={result} onPress={() => openPhoto(result.photo)} />
                ) : (
                    <MissingWinner result={result} />
                )}
                {result.runnersUp.length > 0 && (
                    <View style={styles.runnersUp}>
                        {result.runnersUp.map((rankedPhoto) => (
                            <RunnerUp
                                key={rankedPhoto.rank}
                                rankedPhoto={rankedPhoto}
                                onPress={() => openPhoto(rankedPhoto.photo)}
                            />
                        ))}
                    </View>
                )}
            </View>
        </Card>
    );
}

function MissingWinner({ result: { status, task } }: TaskResultCardProps) {
    const { t } = useTranslation();
    const isRemoved = status === 'removed';
    const appearance = isRemoved ? { icon: ImageOff, color: colors.secondaryText } : getTaskAppearance(task.category);
    const noWinnerReason = t(task.photoCount > 0 ? 'winners.noRatings' : 'winners.noPhotos');

    return (
        <View style={styles.missingWinner}>
            <IconTile {...appearance} variant='tinted' />
            <View style={styles.texts}>
                <Text variant='heading'>{task.title}</Text>
                <Text variant='label'>{t(isRemoved ? 'winners.removed' : 'winners.noWinner')}</Text>
                <Text variant='caption' color={colors.secondaryText}>
                    {isRemoved ? t('winners.removedDescription') : noWinnerReason}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    clip: { borderRadius: radii.lg - 1, overflow: 'hidden' },
    runnersUp: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
    missingWinner: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.lg },
    texts: { flex: 1, gap: 2 },
});
