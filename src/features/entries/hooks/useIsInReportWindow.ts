import { isBefore } from 'date-fns/isBefore';

import type { Entry } from '@/core/api/types';
import { useServerTime } from '@/shared/state/serverTime';

import { hasEventEnded } from '../entryState';

/** True while "I already paid" can reinstate the expired entry. */
export function useIsInReportWindow(entry: Entry): boolean {
  const { paymentState, reportDeadline } = entry;
  return useServerTime(
    (now) =>
      paymentState === 'expired' &&
      !!reportDeadline &&
      isBefore(now, reportDeadline) &&
      !hasEventEnded(entry),
  );
}
