import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import type { paths } from '../../api/schema';

const USER_KEY = ['user'] as const;

type UserChanges = NonNullable<paths['/me']['patch']['requestBody']>['content']['application/json'];

export function useUser() {
    const api = useApi();
    return useQuery({ queryKey: USER_KEY, queryFn: () => getData(api.GET('/me')) });
}

export function useUpdateUser() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (body: UserChanges) => getData(api.PATCH('/me', { body })),
        onSuccess: (user, changes) => {
            queryClient.setQueryData(USER_KEY, user);
            if (changes.nickname !== undefined) {
                // Events, photos and results all show the nickname.
                void queryClient.invalidateQueries();
            }
        },
    });
}
