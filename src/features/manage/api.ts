import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { Overview } from '@/core/api/types';
import { useScreenQuery } from '@/core/api/useScreenQuery';

export function useOverviewQuery({ enabled }: { enabled: boolean }): UseQueryResult<Overview> {
  return useScreenQuery({
    queryKey: ['overview'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/overview')),
    enabled,
    meta: { subjects: ['entries', 'skaters', 'clubs', 'events', 'circulars'] },
  });
}
