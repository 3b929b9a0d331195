import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import type { Page } from './types';

/** Returns the newest copy of a record in the loaded lists under `queryKey`, for a detail screen to start from. */
export function findListedItem<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): { item: Item; updatedAt: number } | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([listKey, data]) => {
      const item = data?.pages.flatMap((page) => page.items).find((candidate) => candidate.id === id);
      return item ? { item, updatedAt: queryClient.getQueryState(listKey)?.dataUpdatedAt ?? 0 } : [];
    })
    .sort((left, right) => right.updatedAt - left.updatedAt)[0];
}
