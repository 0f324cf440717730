import { useIsFocused, useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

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

    // A covered screen cannot present a sheet, and would block the screen in front without a visible reason.
    usePreventRemove(hasChanges && isFocused, ({ data }) => setBlockedAction(data.action));

    function discardAndLeave() {
        setBlockedAction(null);
        if (blockedAction) {
            navigation.dispatch(blockedAction);
        }
        onDiscard?.();
    }

    return (
        <ConfirmSheet
            visible={blockedAction !== null}
            title={title}
            description={description}
            confirmLabel={t('create.discard.confirm')}
            cancelLabel={t('create.keepEditing')}
            onConfirm={discardAndLeave}
            onClose={() => setBlockedAction(null)}
        />
    );
}
