import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Button } from '../../components/molecules/Button';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { selectSuggestedMix } from './suggestedMix';
import type { Template } from './taskDraft';
import { useTemplates } from './taskQueries';

export interface SuggestedMixCardProps {
    onAddMix(templates: Template[]): void;
}

/** The empty state of the task list. */
export function SuggestedMixCard({ onAddMix }: SuggestedMixCardProps) {
    const { t } = useTranslation();
    const { data: templates = [] } = useTemplates();

    return (
        <Card accent={colors.secondary} style={styles.card}>
            <View style={styles.row}>
                <IconTile icon={WandSparkles} color={colors.secondary} size={48} />
                <View style={styles.texts}>
                    <Text variant='heading'>{t('create.tasks.emptyTitle')}</Text>
                    <Text variant='caption' color={colors.secondaryText}>
                        {t('create.tasks.emptyDescription')}
                    </Text>
                </View>
            </View>
            <Button
                variant='secondary'
                size='small'
                label={t('create.tasks.addMix')}
                disabled={templates.length === 0}
                onPress={() => onAddMix(selectSuggestedMix(templates))}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
});
