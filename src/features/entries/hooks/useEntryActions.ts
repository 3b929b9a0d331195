import { isBefore } from 'date-fns/isBefore';

import type { Entry } from '@/core/api/types';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useServerTime } from '@/shared/state/serverTime';

import { isActiveEntry } from '../entryState';
import { usePaymentMinutesLeft } from './usePaymentMinutesLeft';

type EntryActions = { isOwner: boolean; canPay: boolean; canWithdraw: boolean; canEnterAgain: boolean };

/** Which actions to offer for `entry`. The server still decides each one. `isReplaceable` is from `isEntryReplaceable`. */
export function useEntryActions(entry: Entry, isReplaceable: boolean): EntryActions {
  const isOwner = useCurrentUser().id === entry.ownerUserId;
  const minutesLeft = usePaymentMinutesLeft(entry);
  const isBeforeDeadline = useServerTime((now) => isBefore(now, entry.event.regDeadline));

  return {
    isOwner,
    canPay: isOwner && minutesLeft > 0,
    canWithdraw: isOwner && isBeforeDeadline && isActiveEntry(entry) && !entry.checkedInAt,
    canEnterAgain: isReplaceable && isBeforeDeadline && entry.event.status === 'published',
  };
}
