import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { hasErrorCode } from '../../api/errors';
import { useSession } from '../session/SessionProvider';
import { useUploadQueue } from '../uploads/UploadQueueProvider';

/** `onDeleted` runs after the session has ended, when the calling component is gone. */
export function useDeleteUser(onDeleted: () => void) {
    const api = useApi();
    const { endSession } = useSession();
    const queue = useUploadQueue();

    return useMutation({
        mutationFn: async () => {
            queue.prepareUserDeletion();
            try {
                await api.DELETE('/me');
            } catch (error) {
                // After a lost reply, the second attempt finds the user already deleted.
                if (!hasErrorCode(error, 'invalid_token')) {
                    throw error;
                }
            }
        },
        onSuccess: async () => {
            queue.completeUserDeletion();
            await endSession();
            onDeleted();
        },
    });
}
