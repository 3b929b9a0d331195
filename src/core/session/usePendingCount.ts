import { useQuery } from '@tanstack/react-query';

import { isStaff, useSessionStore } from './sessionStore';
import { callApi } from '../api/apiClient';

/** The number of rows in the user's staff queues. */
export function usePendingCount(): number {
  const isStaffUser = useSessionStore((state) => isStaff(state.user));
  const { data } = useQuery({
    queryKey: ['waitingCount'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/me/waiting-count')),
    enabled: isStaffUser,
  });
  return isStaffUser ? (data?.waitingCount ?? 0) : 0;
}
