import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessage';
import type { Event } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useResetJoinCode } from '../events/eventMutations';

export interface ResetCodeButtonProps {
    event: Event;
}

export function ResetCodeButton({ event }: ResetCodeButtonProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const resetCode = useResetJoinCode(event.id);
    const [isConfirming, setIsConfirming] = useState(false);

    function openConfirmation() {
        resetCode.reset();
        setIsConfirming(true);
    }

    function finishReset() {
        setIsConfirming(false);
        showToast(t('invitations.reset.done'));
    }

    return (
        <>
            <Button
                variant='ghost'
                size='small'
                icon={RefreshCw}
                label={t('invitations.reset.action')}
                onPress={openConfirmation}
            />
            <ConfirmSheet
                visible={isConfirming}
                title={t('invitations.reset.title')}
                description={t('invitations.reset.description')}
                confirmLabel={t('invitations.reset.confirm')}
                loading={resetCode.isPending}
                errorMessage={resetCode.isError ? getErrorMessage(resetCode.error, t) : undefined}
                onConfirm={() => resetCode.mutate(undefined, { onSuccess: finishReset })}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
