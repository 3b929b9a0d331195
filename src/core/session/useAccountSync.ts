import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateCurrentUser, useSessionStore } from './sessionStore';
import { callApi } from '../api/apiClient';
import { ACCOUNT_QUERY_KEY } from '../api/queryClient';

/** Keeps the session's user, and with it the route guards, equal to the server's. */
export function useAccountSync(): void {
  const userId = useSessionStore((state) => state.user?.id);
  const { data: user } = useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, userId],
    queryFn: () => callApi((apiClient) => apiClient.GET('/me')),
    enabled: userId !== undefined,
    meta: { subjects: ['clubs'] },
  });

  useEffect(() => {
    if (user) updateCurrentUser(user);
  }, [user]);
}
