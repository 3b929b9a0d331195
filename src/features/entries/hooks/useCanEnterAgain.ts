import type { Entry } from '@/core/api/types';
import { useEligibilityQuery, useRegistrationStatus } from '@/features/events';

import { hasUnsettledPayment } from '../entryState';

/** Whether another entry can replace `entry`, which has ended or is about to expire. */
export function useCanEnterAgain(entry: Entry): boolean {
  const { data: skaters } = useEligibilityQuery(entry.eventId);
  const { isOpen: isRegistrationOpen } = useRegistrationStatus(entry.event);
  const skater = skaters?.find(({ skaterId }) => skaterId === entry.skaterId);
  if (hasUnsettledPayment(entry)) return false;
  // Eligibility that was loaded before the expiry still names `entry` itself.
  return (
    isRegistrationOpen && skater !== undefined && (!skater.refusal || skater.activeEntry?.id === entry.id)
  );
}
