import { useEffect, useState } from 'react';

import { useClockValue, useIsOnline } from '../../api/ConnectionProvider';
import { getErrorMessage } from '../../api/errorMessage';
import { ApiError } from '../../api/errors';
import type { Event } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { Notice, type NoticeProps } from '../../components/molecules/Notice';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { ScreenFooter } from '../../components/molecules/ScreenFooter';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useUpdateEvent } from '../events/eventMutations';
import { DiscardGuard } from './DiscardGuard';
import { areEventDetailsValid, serializeEventDetails, type EventDetails } from './eventDetails';
import { EventDetailsForm } from './EventDetailsForm';
import { parseTimeWindow } from './timeWindow';

export interface EditEventFormProps {
    event: Event;
}

export function EditEventForm({ event }: EditEventFormProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const showToast = useShowToast();
    const isOnline = useIsOnline();
    const updateEvent = useUpdateEvent(event.id);
    const savedWindow = parseTimeWindow(event.startsAt, event.endsAt);
    const [details, setDetails] = useState<EventDetails>({ name: event.name, window: savedWindow });
    const { isValid, startsAtOnce } = useClockValue((now) => ({
        isValid: areEventDetailsValid(details, now),
        startsAtOnce: details.window.start <= now,
    }));
    const hasChanges =
        details.name !== event.name ||
        details.window.start !== savedWindow.start ||
        details.window.end !== savedWindow.end;
    const isSaved = updateEvent.isSuccess;

    // In an effect, because the guard must first render without changes to let the screen close.
    useEffect(() => {
        if (isSaved) {
            navigation.goBack();
        }
    }, [isSaved, navigation]);

    function changeDetails(changes: Partial<EventDetails>) {
        updateEvent.reset();
        setDetails({ ...details, ...changes });
    }

    function openTaskEditor() {
        updateEvent.reset();
        navigation.navigate('EditTasks', { eventId: event.id });
    }

    function getNotice(): NoticeProps | null {
        const { error } = updateEvent;
        const conflictingTaskIds = (error instanceof ApiError && error.body.taskIds) || [];
        const titles = event.tasks.filter(({ id }) => conflictingTaskIds.includes(id)).map(({ title }) => title);
        if (!isOnline) {
            return { tone: 'warning', message: t('create.editEvent.offlineReason') };
        }
        if (titles.length > 0) {
            const message = t('create.editEvent.conflictMessage', { titles: titles.join(', ') });
            return { tone: 'error', title: t('create.editEvent.conflictTitle'), message, onPress: openTaskEditor };
        }
        if (error) {
            return { tone: 'error', message: getErrorMessage(error, t) };
        }
        return isValid && startsAtOnce ? { tone: 'warning', message: t('create.editEvent.startsAtOnce') } : null;
    }

    const notice = getNotice();

    return (
        <>
            <ScreenBody hasFooter>
                <EventDetailsForm details={details} hasSubmitted onChange={changeDetails} />
            </ScreenBody>
            <ScreenFooter>
                {notice && <Notice {...notice} />}
                <Button
                    label={t('common.save')}
                    disabled={!hasChanges || !isValid || !isOnline}
                    loading={updateEvent.isPending}
                    onPress={() =>
                        updateEvent.mutate(serializeEventDetails(details), {
                            onSuccess: () => showToast(t('create.editEvent.saved')),
                        })
                    }
                />
            </ScreenFooter>
            <DiscardGuard
                hasChanges={hasChanges && !isSaved}
                title={t('create.discard.changesTitle')}
                description={t('create.discard.changesDescription')}
            />
        </>
    );
}
