import type { UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { ignoreRefusal } from '@/core/api/ApiError';
import { listAllItems } from '@/core/api/pageRequests';
import type {
  ClubQueue,
  Decision,
  DecisionResult,
  Member,
  OpenEvent,
  PendingEntry,
  PendingMembership,
} from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';
import { useScreenQuery } from '@/core/api/useScreenQuery';

export type ClubListFilters = { clubId: string; search: string | undefined };

export function useQueueCountQuery(
  clubId: string,
  { enabled }: { enabled: boolean },
): UseQueryResult<ClubQueue> {
  return useScreenQuery({
    queryKey: ['queueCounts', clubId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/clubs/{clubId}/queue', { params: { path: { clubId } } })),
    enabled,
    meta: { subjects: ['entries', 'skaters', 'clubs'] },
  });
}

export function useMembershipQueueQuery(filters: ClubListFilters): PagedQuery<PendingMembership> {
  return usePagedQuery({
    queryKey: ['membershipQueue', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/membership-requests', { params: { query: { ...filters, ...page } } }),
    meta: { subjects: ['skaters', 'clubs'] },
  });
}

export function useEntryQueueQuery(filters: ClubListFilters): PagedQuery<PendingEntry> {
  return usePagedQuery({
    queryKey: ['entryQueue', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/entry-requests', { params: { query: { ...filters, ...page } } }),
    meta: { subjects: ['entries', 'skaters', 'clubs', 'events'] },
  });
}

export function useRosterQuery(
  { clubId, search }: ClubListFilters,
  scope: 'all' | 'unclaimed',
): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['roster', clubId, search, scope],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/members', {
        params: { path: { clubId }, query: { search, scope, ...page } },
      }),
    meta: { subjects: ['skaters'] },
  });
}

/** The events in which the club has a pending entry come first. */
export function useOpenEventsQuery(clubId: string, eventId?: string): PagedQuery<OpenEvent> {
  return usePagedQuery({
    queryKey: ['openEvents', clubId, eventId],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/open-events', {
        params: { path: { clubId }, query: { eventId, ...page } },
      }),
    meta: { subjects: ['entries', 'skaters', 'events'] },
  });
}

export function useUnenteredMembersQuery(path: { clubId: string; eventId: string }): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['unenteredMembers', path],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/open-events/{eventId}/unentered', {
        params: { path, query: page },
      }),
    meta: { subjects: ['entries', 'skaters'] },
  });
}

export function listPendingMemberships({ clubId, search }: ClubListFilters): Promise<PendingMembership[]> {
  return listAllItems((apiClient, page) =>
    apiClient.GET('/membership-requests', { params: { query: { clubId, search, ...page } } }),
  );
}

export function listPendingEntries(
  { clubId, search }: ClubListFilters,
  eventId?: string,
): Promise<PendingEntry[]> {
  return listAllItems((apiClient, page) =>
    apiClient.GET('/entry-requests', { params: { query: { clubId, eventId, search, ...page } } }),
  );
}

// The server's limit for one request.
const MAX_BULK_ID_COUNT = 500;

const DECISION_PATHS = {
  memberships: '/membership-requests/decisions',
  entries: '/entry-requests/decisions',
} as const;

export type QueueName = keyof typeof DECISION_PATHS;

/** Decides any number of requests. After a failure it can be repeated: an ID that it decided is reported as `unchanged`. */
export async function sendDecisions(
  queueName: QueueName,
  ids: string[],
  decision: Decision,
): Promise<DecisionResult[]> {
  const results: DecisionResult[] = [];
  for (let startIndex = 0; startIndex < ids.length; startIndex += MAX_BULK_ID_COUNT) {
    const body = { ...decision, ids: ids.slice(startIndex, startIndex + MAX_BULK_ID_COUNT) };
    const response = await callApi((apiClient) => apiClient.POST(DECISION_PATHS[queueName], { body }));
    results.push(...response.results);
  }
  return results;
}

export function removeMember(skaterId: string, reason: string): Promise<void> {
  return ignoreRefusal(
    callApi((apiClient) =>
      apiClient.POST('/skaters/{skaterId}/membership/removal', {
        params: { path: { skaterId } },
        body: { reason },
      }),
    ),
    'not_found',
  );
}

export function remindMembers(path: {
  clubId: string;
  eventId: string;
}): Promise<{ remindedCount: number } | undefined> {
  return ignoreRefusal(
    callApi((apiClient) =>
      apiClient.POST('/clubs/{clubId}/open-events/{eventId}/remind', { params: { path } }),
    ),
    'already_reminded',
  );
}
