import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { Entry } from '@/core/api/types';
import { useServerTime } from '@/shared/state/serverTime';

export function usePaymentMinutesLeft({ paymentDeadline }: Entry): number {
  return useServerTime((now) =>
    Math.max(0, Math.ceil(differenceInSeconds(paymentDeadline ?? now, now) / 60)),
  );
}
