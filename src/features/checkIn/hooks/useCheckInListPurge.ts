import { useEffect } from 'react';

import { useSessionStore } from '@/core/session/sessionStore';
import { getAssociationDate } from '@/shared/formatting/dates';
import { useServerTime } from '@/shared/state/serverTime';

import { purgeCheckInLists } from '../savedLists';

/** Purges the saved check-in lists at startup, and whenever the account or the date changes. */
export function useCheckInListPurge(): void {
  const user = useSessionStore((state) => state.user);
  const today = useServerTime(getAssociationDate);

  useEffect(() => {
    void purgeCheckInLists(user, today);
  }, [user, today]);
}
