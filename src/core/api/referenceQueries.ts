import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Option } from '@/shared/components/OptionSheet';
import { formatDistrictName } from '@/shared/formatting/text';

import { callApi } from './apiClient';
import { OFFLINE_CACHE } from './queryClient';
import type { PublicConfig } from './types';

export function useConfigQuery(): UseQueryResult<PublicConfig> {
  return useQuery({
    queryKey: ['config'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/config')),
    meta: OFFLINE_CACHE,
  });
}

/** The active districts, for a picker or a filter. One page holds them: no Indian state has more than 100. */
export function useDistrictOptions(): Option<string>[] {
  const { data } = useQuery({
    queryKey: ['districtOptions'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/districts', { params: { query: { limit: 100 } } })),
    meta: OFFLINE_CACHE,
  });
  const options = (data?.items ?? []).map(({ id, name, kannadaName }) => ({
    value: id,
    label: formatDistrictName(name, kannadaName),
    keywords: `${name} ${kannadaName ?? ''}`,
  }));
  // Code point order is the order of the Kannada alphabet too.
  return options.sort((left, right) => (left.label < right.label ? -1 : 1));
}
