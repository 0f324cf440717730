import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessage';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/molecules/Sheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { normalizeText } from '../../utils/text';
import { validateNickname } from '../session/nickname';
import { NicknameField } from '../session/NicknameField';
import { useUpdateUser } from '../session/userQueries';

export interface NicknameSheetProps {
    nickname: string;
    visible: boolean;
    onClose(): void;
}

/** An unsaved nickname is still there when the sheet is opened again. */
export function NicknameSheet({ nickname, visible, onClose }: NicknameSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const update = useUpdateUser();
    const [input, setInput] = useState(nickname);

    function handleSaved() {
        showToast(t('profile.nickname.done'));
        onClose();
    }

    function saveNickname() {
        update.mutate({ nickname: normalizeText(input) }, { onSuccess: handleSaved });
    }

    return (
        <Sheet
            visible={visible}
            title={t('profile.nickname.change')}
            description={t('profile.nickname.description')}
            onClose={onClose}
            onClosed={update.reset}
        >
            <NicknameField
                autoFocus
                label={t('profile.nickname.label')}
                value={input}
                onChangeText={setInput}
                onSubmit={saveNickname}
            />
            {update.error && <Notice tone='error' message={getErrorMessage(update.error, t)} />}
            <Button
                label={t('common.save')}
                disabled={validateNickname(input) !== null}
                loading={update.isPending}
                onPress={saveNickname}
            />
        </Sheet>
    );
}
