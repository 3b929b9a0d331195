import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Entry } from '@/core/api/types';
import { useServerTime } from '@/shared/state/serverTime';

/** Rounds up, so the result is 0 only when the entry cannot be paid. */
export function usePaymentMinutesLeft({ status, paymentDeadline }: Entry): number {
  return useServerTime((now) => {
    if (status !== 'pending_payment' || !paymentDeadline) return 0;
    // Whole seconds, because the Date header that sets the server's time has no milliseconds.
    return Math.max(0, Math.ceil(differenceInSeconds(paymentDeadline, now) / 60));
  });
}
