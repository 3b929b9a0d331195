import type { InfiniteData } from '@tanstack/react-query';

export const MAX_PAGE_SIZE = 100;

const RETAINED_PAGE_COUNT = 2;

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function countPages(data: unknown): number {
  return isPagedData(data) ? data.pages.length : 0;
}

/** Returns the part of a query's `data` that is kept while no screen shows it. */
export function dropLaterPages(data: unknown): unknown {
  if (!isPagedData(data) || data.pages.length <= RETAINED_PAGE_COUNT) return data;
  return {
    pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
  };
}
