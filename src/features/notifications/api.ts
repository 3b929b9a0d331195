import { callApi, createApiClient } from '@/core/api/apiClient';
import { OFFLINE_CACHE, queryClient } from '@/core/api/queryClient';
import type { InboxPage, Notification, RequestBody, User } from '@/core/api/types';
import {
  type PagedQuery,
  type PagedQueryOptions,
  usePagedQuery,
  usePageSelection,
} from '@/core/api/usePagedQuery';

const INBOX_QUERY_KEY = ['inbox'];
const INBOX_OPTIONS: PagedQueryOptions<InboxPage> = {
  queryKey: INBOX_QUERY_KEY,
  requestPage: (apiClient, page) => apiClient.GET('/notifications', { params: { query: page } }),
  meta: { ...OFFLINE_CACHE, subjects: ['inbox', 'circulars'] },
};

export function useInboxQuery(): PagedQuery<Notification> {
  return usePagedQuery(INBOX_OPTIONS);
}

/** Loads the inbox, so the notifications that a badge counts can be read offline. */
export function useUnreadCount(): number {
  return usePageSelection(INBOX_OPTIONS, ({ pages }) => pages[0]?.unreadCount).data ?? 0;
}

/** Returns `undefined` unless the notification is on the first page of the user's inbox. */
export async function fetchRecentNotification(notificationId: string): Promise<Notification | undefined> {
  const { items } = await callApi((apiClient) => apiClient.GET('/notifications'));
  return items.find(({ id }) => id === notificationId);
}

export async function markNotificationRead(notificationId: string): Promise<void> {
  await callApi((apiClient) =>
    apiClient.POST('/notifications/{notificationId}/read', { params: { path: { notificationId } } }),
  );
  await queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
}

export function markAllNotificationsRead(): Promise<void> {
  return callApi((apiClient) => apiClient.POST('/notifications/read'));
}

export function fetchAccount(): Promise<User> {
  return callApi((apiClient) => apiClient.GET('/me'));
}

export function savePushToken(body: RequestBody<'registerPushToken'>): Promise<void> {
  return callApi((apiClient) => apiClient.PUT('/me/push-token', { body }));
}

/** Returns no body when the server refuses the stream. It has no timeout, and ends when `signal` aborts. */
export async function openEventStream(
  signal: AbortSignal,
): Promise<ReadableStream<Uint8Array> | null | undefined> {
  const { data } = await createApiClient(signal).GET('/notifications/stream', { parseAs: 'stream' });
  return data;
}
