import { isStaff, useSessionStore } from './sessionStore';
import { callApi } from '../api/apiClient';
import { useScreenQuery } from '../api/useScreenQuery';

/** The number of rows in the user's staff queues. */
export function usePendingCount(): number {
  const isStaffUser = useSessionStore((state) => isStaff(state.user));
  const { data } = useScreenQuery({
    queryKey: ['waitingCount'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/me/waiting-count')),
    enabled: isStaffUser,
    meta: { subjects: ['entries', 'skaters', 'clubs'] },
  });
  return isStaffUser ? (data?.waitingCount ?? 0) : 0;
}
