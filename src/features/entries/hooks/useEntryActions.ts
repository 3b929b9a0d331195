import { isBefore } from 'date-fns/isBefore';

import type { Entry } from '@/core/api/types';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useServerTime } from '@/shared/state/serverTime';

import { hasUnsettledPayment, isActiveEntry, isPaymentDue } from '../entryState';
import { useIsInReportWindow } from './useIsInReportWindow';
import { usePaymentMinutesLeft } from './usePaymentMinutesLeft';

type EntryActions = {
  isOwner: boolean;
  canPay: boolean;
  canReportLate: boolean;
  canWithdraw: boolean;
  canEnterAgain: boolean;
};

/** Which actions to offer for `entry`. The server still decides each one. `isReplaceable` is from `isEntryReplaceable`. */
export function useEntryActions(entry: Entry, isReplaceable: boolean): EntryActions {
  const isOwner = useCurrentUser().id === entry.ownerUserId;
  const minutesLeft = usePaymentMinutesLeft(entry);
  const isInReportWindow = useIsInReportWindow(entry);
  const isBeforeDeadline = useServerTime((now) => isBefore(now, entry.event.regDeadline));

  return {
    isOwner,
    canPay: isOwner && isPaymentDue(entry) && minutesLeft > 0,
    canReportLate: isOwner && isInReportWindow,
    canWithdraw: isOwner && isBeforeDeadline && isActiveEntry(entry) && !entry.checkedInAt,
    canEnterAgain:
      isReplaceable && isBeforeDeadline && entry.event.status === 'published' && !hasUnsettledPayment(entry),
  };
}
