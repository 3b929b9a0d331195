import type { Eligibility, Entry } from '@/core/api/types';
import { useEligibilityQuery } from '@/features/events';

/** Another of the user's skaters who can still enter the entry's event. */
export function useNextSkater(entry: Entry): Eligibility | undefined {
  const { data: skaters } = useEligibilityQuery(entry.eventId);
  return skaters?.find(({ skaterId, refusal }) => !refusal && skaterId !== entry.skaterId);
}
