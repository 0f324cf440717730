import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '../../components/molecules/TextField';
import { useTranslation } from '../../i18n/useTranslation';
import type { TimeWindow } from '../eventForm/timeWindow';
import { CustomTimeSwitch } from './CustomTimeSwitch';
import { CustomWindowFields } from './CustomWindowFields';
import {
    isHintTooLong,
    MAX_HINT_LENGTH,
    MAX_TITLE_LENGTH,
    MIN_TITLE_LENGTH,
    validateTaskTitle,
    type TaskDraft,
} from './taskDraft';

export interface TaskFieldsProps {
    task: TaskDraft;
    eventWindow: TimeWindow;
    /** A short title is an error only once the user has tried to save. */
    hasSubmitted: boolean;
    onChange(task: TaskDraft): void;
}

export function TaskFields({ task, eventWindow, hasSubmitted, onChange }: TaskFieldsProps) {
    const { t } = useTranslation();
    const hintInputRef = useRef<TextInput>(null);
    const titleError = validateTaskTitle(task.title);
    const showsTitleError = titleError !== null && (hasSubmitted || titleError !== 'titleTooShort');
    const titleLimits = { min: MIN_TITLE_LENGTH, max: MAX_TITLE_LENGTH };

    return (
        <>
            <TextField
                label={t('create.taskSheet.titleLabel')}
                placeholder={t('create.taskSheet.titlePlaceholder')}
                errorMessage={showsTitleError ? t(`create.taskSheet.errors.${titleError}`, titleLimits) : undefined}
                value={task.title}
                autoFocus={task.title === ''}
                returnKeyType='next'
                submitBehavior='submit'
                onChangeText={(title) => onChange({ ...task, title })}
                onSubmitEditing={() => hintInputRef.current?.focus()}
            />
            <TextField
                ref={hintInputRef}
                label={t('create.taskSheet.hintLabel')}
                placeholder={t('create.taskSheet.hintPlaceholder')}
                errorMessage={
                    isHintTooLong(task.hint)
                        ? t('create.taskSheet.errors.hintTooLong', { max: MAX_HINT_LENGTH })
                        : undefined
                }
                value={task.hint}
                multiline
                returnKeyType='done'
                submitBehavior='blurAndSubmit'
                onChangeText={(hint) => onChange({ ...task, hint })}
            />
            <CustomTimeSwitch
                isOn={task.customWindow !== null}
                onChange={(isOn) => onChange({ ...task, customWindow: isOn ? eventWindow : null })}
            />
            {task.customWindow && (
                <CustomWindowFields
                    window={task.customWindow}
                    eventWindow={eventWindow}
                    onChange={(customWindow) => onChange({ ...task, customWindow })}
                />
            )}
        </>
    );
}
