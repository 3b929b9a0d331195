import type { UseQueryResult } from '@tanstack/react-query';

import type { Option } from '@/shared/components/OptionSheet';
import { formatDistrictName, sortDistricts } from '@/shared/formatting/text';

import { callApi } from './apiClient';
import { MAX_PAGE_SIZE } from './pagedData';
import { OFFLINE_CACHE } from './queryClient';
import type { PublicConfig } from './types';
import { useScreenQuery } from './useScreenQuery';

export function useConfigQuery(): UseQueryResult<PublicConfig> {
  return useScreenQuery({
    queryKey: ['config'],
    queryFn: () => callApi((apiClient) => apiClient.GET('/config')),
    meta: { ...OFFLINE_CACHE, subjects: [] },
  });
}

/** Spread it into a `FormSelect`. */
export type LoadedOptions = { options: Option<string>[]; optionsQuery: UseQueryResult };

/** The active districts, for a picker or a filter. One page holds them: no Indian state has more than 100. */
export function useDistrictOptions(): LoadedOptions {
  const optionsQuery = useScreenQuery({
    queryKey: ['districtOptions'],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/districts', { params: { query: { limit: MAX_PAGE_SIZE } } })),
    meta: { ...OFFLINE_CACHE, subjects: [] },
  });
  const options = sortDistricts(optionsQuery.data?.items ?? []).map(({ id, name, kannadaName }) => ({
    value: id,
    label: formatDistrictName(name, kannadaName),
    keywords: `${name} ${kannadaName ?? ''}`,
  }));
  return { options, optionsQuery };
}
