import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { useSession } from '../session/SessionProvider';
import { useDiscardAllUploads } from '../uploads/UploadQueueProvider';

/** `onDeleted` runs after the session has ended, when the calling component is gone. */
export function useDeleteUser(onDeleted: () => void) {
    const api = useApi();
    const { endSession } = useSession();
    const discardAllUploads = useDiscardAllUploads();

    return useMutation({
        mutationFn: () => api.DELETE('/me'),
        onSuccess: async () => {
            discardAllUploads();
            await endSession();
            onDeleted();
        },
    });
}
