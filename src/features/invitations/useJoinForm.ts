import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '../../api/ConnectionProvider';
import { getErrorMessage } from '../../api/errorMessage';
import { hasErrorCode } from '../../api/errors';
import type { NoticeProps } from '../../components/molecules/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteParams } from '../../navigation/types';
import { useJoinEvent } from '../events/eventMutations';
import { useOpenAboveHome } from '../events/useOpenAboveHome';
import { applyCodeInput, findImpossibleCharacters, isCompleteCode } from './joinCode';

export interface JoinForm {
    code: string;
    canSubmit: boolean;
    isJoining: boolean;
    /** The server does not know `code`. */
    isRefused: boolean;
    notice: NoticeProps | null;
    changeText(text: string): void;
    submitCode(): void;
}

/** Joins as soon as the code is complete, whether it was typed, pasted, or passed in `params` by a scan or a link. */
export function useJoinForm(params: RouteParams['Join']): JoinForm {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const joinEvent = useJoinEvent();
    const openAboveHome = useOpenAboveHome();
    // Typed input applies until other `params` arrive.
    const [input, setInput] = useState({ params, code: params?.code ?? '', hasNoCode: false });
    const { code, hasNoCode } = input.params === params ? input : { code: params?.code ?? '', hasNoCode: false };
    const error = joinEvent.variables === code ? joinEvent.error : null;
    const isRefused = hasErrorCode(error, 'event_not_found');

    function joinWithCode(nextCode: string) {
        if (isOnline && isCompleteCode(nextCode)) {
            joinEvent.mutate(nextCode, { onSuccess: (event) => openAboveHome('Event', event.id) });
        }
    }

    const joinWithPassedCode = useEffectEvent(joinWithCode);
    useEffect(() => {
        if (params?.code !== undefined) {
            joinWithPassedCode(params.code);
        }
    }, [params]);

    function changeText(text: string) {
        const nextCode = applyCodeInput(code, text);
        setInput({ params, code: nextCode ?? code, hasNoCode: nextCode === null });
        if (nextCode !== null && nextCode !== code) {
            joinWithCode(nextCode);
        }
    }

    function getNotice(): NoticeProps | null {
        const quotedCharacters = findImpossibleCharacters(code).map((character) =>
            t('join.quotedCharacter', { character }),
        );
        if (hasNoCode) {
            return { tone: 'error', message: t('join.noCodeInText') };
        }
        if (quotedCharacters.length > 0) {
            const characters = quotedCharacters.join(', ');
            return { tone: 'error', message: t('join.impossibleCharacters', { characters }) };
        }
        if (!isOnline) {
            return { tone: 'warning', message: t('join.offlineReason') };
        }
        if (isRefused) {
            return { tone: 'error', title: getErrorMessage(error, t), message: t('join.notFoundAdvice') };
        }
        return error && { tone: 'error', message: getErrorMessage(error, t) };
    }

    return {
        code,
        canSubmit: isOnline && isCompleteCode(code),
        isJoining: joinEvent.isPending,
        isRefused,
        notice: getNotice(),
        changeText,
        submitCode: () => joinWithCode(code),
    };
}
