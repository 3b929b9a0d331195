import { useDistrictOptions } from '@/core/api/referenceQueries';
import { hasDistrictScope } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import type { Option } from '@/shared/components/OptionSheet';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { useAudienceEventsQuery } from '../api';

type AudienceOptions = { districtOptions: Option<string>[]; eventOptions: Option<string>[] };

/** The districts and events that the user can address. */
export function useAudienceOptions(): AudienceOptions {
  const user = useCurrentUser();
  const districtOptions = useDistrictOptions();
  const { data: eventLists = [] } = useAudienceEventsQuery();

  return {
    districtOptions: districtOptions.filter(({ value }) => hasDistrictScope(user, value)),
    eventOptions: eventLists.flat().map((event) => ({
      value: event.id,
      label: event.title,
      subtitle: joinDetails([formatDateRange(event), event.venue]),
    })),
  };
}
