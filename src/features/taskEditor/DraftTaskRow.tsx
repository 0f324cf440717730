import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { getLongestWordLength } from '../../utils/text';
import type { TimeWindow } from '../eventForm/timeWindow';
import { CustomTimeSwitch } from './CustomTimeSwitch';
import { CustomWindowFields } from './CustomWindowFields';
import type { TaskDraft } from './taskDraft';
import { TaskRowButtons } from './TaskRowButtons';
import { TaskRowTitle, type TaskMoves } from './TaskRowTitle';

export interface DraftTaskRowProps {
    task: TaskDraft;
    eventWindow: TimeWindow;
    moves: TaskMoves;
    onChange(task: TaskDraft): void;
    onEdit(): void;
    onDelete(): void;
}

/** On a narrow screen, with large text or with a long title, the switch goes below the title. */
const MIN_WIDTH_FOR_ONE_LINE = 370;
const MAX_TITLE_LENGTH_FOR_ONE_LINE = 32;
const MAX_WORD_LENGTH_FOR_ONE_LINE = 15;

/** A task of an event that has not been created yet. */
export function DraftTaskRow({ task, eventWindow, moves, onChange, onEdit, onDelete }: DraftTaskRowProps) {
    const { t } = useTranslation();
    const { width, fontScale } = useWindowDimensions();
    const { title, customWindow } = task;
    const isExpanded = customWindow !== null;
    const isTitleLong =
        title.length > MAX_TITLE_LENGTH_FOR_ONE_LINE || getLongestWordLength(title) > MAX_WORD_LENGTH_FOR_ONE_LINE;
    const hasTwoLines = isExpanded || width / fontScale < MIN_WIDTH_FOR_ONE_LINE || isTitleLong;

    return (
        <Card variant='row' accent={isExpanded ? colors.primary : undefined} style={styles.card}>
            <View style={!hasTwoLines && styles.line}>
                <View style={[styles.line, !hasTwoLines && styles.fill]}>
                    <TaskRowTitle task={task} moves={moves} onPress={onEdit} />
                    {isExpanded && <TaskRowButtons title={title} onEdit={onEdit} onDelete={onDelete} />}
                </View>
                <CustomTimeSwitch
                    isOn={isExpanded}
                    accessibilityLabel={t('create.customTime.labelForTask', { title })}
                    onChange={(isOn) => onChange({ ...task, customWindow: isOn ? eventWindow : null })}
                    style={[styles.switch, hasTwoLines && !isExpanded && styles.indentedSwitch]}
                />
            </View>
            {isExpanded && (
                <View style={styles.fields}>
                    <CustomWindowFields
                        window={customWindow}
                        eventWindow={eventWindow}
                        onChange={(window) => onChange({ ...task, customWindow: window })}
                    />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { padding: 0 },
    line: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    switch: { paddingHorizontal: spacing.md },
    indentedSwitch: { paddingLeft: MIN_TOUCH_SIZE, marginTop: -spacing.sm },
    fields: { padding: spacing.md, paddingTop: spacing.xs },
});
