import { useIsFocused, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useTranslation } from '../../i18n/useTranslation';

export interface DiscardGuardProps {
    hasChanges: boolean;
    title: string;
    description: string;
    onDiscard?(): void;
}

/** Asks before the back button, Android's back or the back swipe leaves a screen with unsaved input. */
export function DiscardGuard({ hasChanges, title, description, onDiscard }: DiscardGuardProps) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
    const confirmedAction = useRef<NavigationAction | null>(null);

    // A covered screen cannot present a sheet, and would block the screen in front without a visible reason.
    usePreventRemove(hasChanges && isFocused, ({ data }) => setBlockedAction(data.action));

    function confirmDiscard() {
        confirmedAction.current = blockedAction;
        setBlockedAction(null);
    }

    // Runs once the sheet is gone, so that the screen is not removed while it presents a modal.
    function leaveIfConfirmed() {
        if (confirmedAction.current) {
            navigation.dispatch(confirmedAction.current);
            onDiscard?.();
        }
    }

    return (
        <ConfirmSheet
            visible={blockedAction !== null}
            title={title}
            description={description}
            confirmLabel={t('create.discard.confirm')}
            cancelLabel={t('create.keepEditing')}
            onConfirm={confirmDiscard}
            onClosed={leaveIfConfirmed}
            onClose={() => setBlockedAction(null)}
        />
    );
}
