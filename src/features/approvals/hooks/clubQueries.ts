import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import type { ClubQueue, Member, OpenEvent, PendingEntry, PendingMembership } from '@/core/api/types';
import { type PagedQuery, usePagedQuery } from '@/core/api/usePagedQuery';

export type ClubListFilters = { clubId: string; search: string | undefined };

export function useQueueCountQuery(
  clubId: string,
  { enabled }: { enabled: boolean },
): UseQueryResult<ClubQueue> {
  return useQuery({
    queryKey: ['queueCounts', clubId],
    queryFn: () =>
      callApi((apiClient) => apiClient.GET('/clubs/{clubId}/queue', { params: { path: { clubId } } })),
    enabled,
  });
}

export function useMembershipQueueQuery(filters: ClubListFilters): PagedQuery<PendingMembership> {
  return usePagedQuery({
    queryKey: ['membershipQueue', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/membership-requests', { params: { query: { ...filters, ...page } } }),
  });
}

export function useEntryQueueQuery(filters: ClubListFilters): PagedQuery<PendingEntry> {
  return usePagedQuery({
    queryKey: ['entryQueue', filters],
    requestPage: (apiClient, page) =>
      apiClient.GET('/entry-requests', { params: { query: { ...filters, ...page } } }),
  });
}

export function useRosterQuery({ clubId, search }: ClubListFilters): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['roster', clubId, search],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/members', { params: { path: { clubId }, query: { search, ...page } } }),
  });
}

/** The events in which the club has a waiting entry come first. */
export function useOpenEventsQuery(clubId: string, eventId?: string): PagedQuery<OpenEvent> {
  return usePagedQuery({
    queryKey: ['openEvents', clubId, eventId],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/open-events', {
        params: { path: { clubId }, query: { eventId, ...page } },
      }),
  });
}

export function useUnenteredMembersQuery(path: { clubId: string; eventId: string }): PagedQuery<Member> {
  return usePagedQuery({
    queryKey: ['unenteredMembers', path],
    requestPage: (apiClient, page) =>
      apiClient.GET('/clubs/{clubId}/open-events/{eventId}/unentered', {
        params: { path, query: page },
      }),
  });
}
