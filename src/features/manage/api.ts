import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { Overview } from '@/core/api/types';

export function useOverviewQuery({ enabled }: { enabled: boolean }): UseQueryResult<Overview> {
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/overview')),
    enabled,
  });
}
