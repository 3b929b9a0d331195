import { type LoadedOptions, useDistrictOptions } from '@/core/api/referenceQueries';
import { hasDistrictScope } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { useAudienceEventsQuery } from '../api';

type AudienceOptions = { districtOptions: LoadedOptions; eventOptions: LoadedOptions };

/** The districts and events that the user can address. */
export function useAudienceOptions(): AudienceOptions {
  const user = useCurrentUser();
  const { options, optionsQuery } = useDistrictOptions();
  const eventsQuery = useAudienceEventsQuery();
  const events = eventsQuery.data?.flat() ?? [];

  return {
    districtOptions: { options: options.filter(({ value }) => hasDistrictScope(user, value)), optionsQuery },
    eventOptions: {
      options: events.map((event) => ({
        value: event.id,
        label: event.title,
        subtitle: joinDetails([formatDateRange(event), event.venue]),
      })),
      optionsQuery: eventsQuery,
    },
  };
}
