import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/core/api/apiClient';
import { useDistrictOptions } from '@/core/api/referenceQueries';
import type { EventSummary } from '@/core/api/types';
import { hasDistrictScope } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import type { Option } from '@/shared/components/OptionSheet';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

const UPCOMING_EVENT_COUNT = 100;
const PAST_EVENT_COUNT = 20;

type AudienceOptions = { districtOptions: Option<string>[]; eventOptions: Option<string>[] };

async function fetchManagedEvents(period: 'upcoming' | 'past', limit: number): Promise<EventSummary[]> {
  const query = { scope: 'managed', period, limit } as const;
  return (await callApi((apiClient) => apiClient.GET('/events', { params: { query } }))).items;
}

/** The districts and events that the user can address. A cancelled event has no entrants. */
export function useAudienceOptions(): AudienceOptions {
  const user = useCurrentUser();
  const districtOptions = useDistrictOptions();
  const { data: eventLists = [] } = useQuery({
    queryKey: ['audienceEvents'],
    queryFn: () =>
      Promise.all([
        fetchManagedEvents('upcoming', UPCOMING_EVENT_COUNT),
        fetchManagedEvents('past', PAST_EVENT_COUNT),
      ]),
  });

  return {
    districtOptions: districtOptions.filter(({ value }) => hasDistrictScope(user, value)),
    eventOptions: eventLists
      .flat()
      .filter((event) => event.status !== 'cancelled')
      .map((event) => ({
        value: event.id,
        label: event.title,
        subtitle: joinDetails([formatDateRange(event), event.venue]),
      })),
  };
}
