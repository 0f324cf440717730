import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import { useTranslation } from '../../i18n/useTranslation';
import { normalizeText } from '../../utils/text';
import { useSession } from './SessionProvider';

export function useCreateSession() {
    const api = useApi();
    const { locale } = useTranslation();
    const { startSession } = useSession();
    return useMutation({
        mutationFn: async (nickname: string) => {
            const body = { nickname: normalizeText(nickname), locale };
            const { token } = await getData(api.POST('/sessions', { body }));
            await startSession(token);
        },
    });
}
