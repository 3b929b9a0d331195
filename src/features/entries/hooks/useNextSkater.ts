import { useLocalSearchParams } from 'expo-router';

import type { Eligibility, Entry } from '@/core/api/types';
import { useEligibilityQuery } from '@/features/events';

/** Another of the user's skaters who can still enter the event. It needs `eventId` among the route's parameters. */
export function useNextSkater(entry: Entry | undefined): Eligibility | undefined {
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const { data: skaters } = useEligibilityQuery(eventId);

  if (entry?.eventId !== eventId) return undefined;
  return skaters?.find(({ skaterId, refusal }) => !refusal && skaterId !== entry?.skaterId);
}
