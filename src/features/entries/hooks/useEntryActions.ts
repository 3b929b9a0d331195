import type { Entry } from '@/core/api/types';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useOwnSkatersQuery } from '@/features/skaters';
import { useServerTime } from '@/shared/state/serverTime';

import { isActiveEntry } from '../entryState';
import { useOwnEntriesQuery } from './entryQueries';
import { usePaymentMinutesLeft } from './usePaymentMinutesLeft';

type EntryActions = { isOwner: boolean; canPay: boolean; canWithdraw: boolean; canEnterAgain: boolean };

/** Which actions to offer for `entry`. The server still decides each one. */
export function useEntryActions(entry: Entry): EntryActions {
  const isOwner = useCurrentUser().id === entry.createdBy;
  const minutesLeft = usePaymentMinutesLeft(entry);
  const isBeforeDeadline = useServerTime((now) => now < new Date(entry.event.regDeadline));
  const { data: skaters = [] } = useOwnSkatersQuery();
  const { data: upcomingEntries = [] } = useOwnEntriesQuery('upcoming');

  const isEntered = [entry, ...upcomingEntries].some(
    (other) => other.eventId === entry.eventId && other.skaterId === entry.skaterId && isActiveEntry(other),
  );
  const isRegistrationOpen = isBeforeDeadline && entry.event.status === 'published';
  return {
    isOwner,
    canPay: isOwner && minutesLeft > 0,
    canWithdraw: isOwner && isBeforeDeadline && isActiveEntry(entry),
    canEnterAgain: isRegistrationOpen && !isEntered && skaters.some(({ id }) => id === entry.skaterId),
  };
}
