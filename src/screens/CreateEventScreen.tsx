import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useClockValue } from '../api/ConnectionProvider';
import { Button } from '../components/molecules/Button';
import { Screen } from '../components/molecules/Screen';
import { ScreenBody } from '../components/molecules/ScreenBody';
import { ScreenFooter } from '../components/molecules/ScreenFooter';
import { DiscardGuard } from '../features/eventForm/DiscardGuard';
import { validateEventName, validateEventWindow } from '../features/eventForm/eventDetails';
import { EventDetailsForm } from '../features/eventForm/EventDetailsForm';
import { useEventDraft } from '../features/eventForm/EventDraftProvider';
import { StepHeader } from '../features/eventForm/StepHeader';
import { usePrefetchTemplates } from '../features/taskEditor/taskQueries';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function CreateEventScreen({ navigation }: RouteProps<'CreateEvent'>) {
    const { t } = useTranslation();
    const { draft, updateDraft, resetDraft } = useEventDraft();
    const nameInputRef = useRef<TextInput>(null);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const isWindowValid = useClockValue((now) => validateEventWindow(draft.window, now) === null);
    usePrefetchTemplates();

    function openTaskStep() {
        if (validateEventName(draft.name) !== null) {
            setHasSubmitted(true);
            nameInputRef.current?.focus();
            return;
        }
        Keyboard.dismiss();
        navigation.navigate('CreateTasks');
    }

    return (
        <Screen>
            <StepHeader title={t('create.details.title')} step={1} />
            <ScreenBody hasFooter>
                <EventDetailsForm
                    details={draft}
                    hasSubmitted={hasSubmitted}
                    nameInputRef={nameInputRef}
                    onChange={updateDraft}
                />
            </ScreenBody>
            <ScreenFooter>
                <Button label={t('common.continue')} disabled={!isWindowValid} onPress={openTaskStep} />
            </ScreenFooter>
            <DiscardGuard
                hasChanges={draft.hasChanges}
                title={t('create.discard.eventTitle')}
                description={t('create.discard.eventDescription')}
                onDiscard={resetDraft}
            />
        </Screen>
    );
}
