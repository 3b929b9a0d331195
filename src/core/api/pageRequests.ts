import { type ApiClient, type ApiResult, callApi } from './apiClient';
import { MAX_PAGE_SIZE } from './pagedData';
import type { Page } from './types';

/** Spread these into the request's query parameters. */
export type PageParameters = { cursor?: string; limit?: number };

export type PageRequest<Item> = (
  apiClient: ApiClient,
  page: PageParameters,
) => Promise<ApiResult<Page<Item>>>;

/** Loads every page of a list. */
export async function listAllItems<Item>(requestPage: PageRequest<Item>): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await callApi((apiClient) => requestPage(apiClient, { cursor, limit: MAX_PAGE_SIZE }));
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
