import type { Event } from '@/core/api/types';
import { getAssociationDate } from '@/shared/formatting/dates';
import { useServerTime } from '@/shared/state/serverTime';

type NextStep = {
  action: 'publish' | 'reopen' | 'edit' | 'copy';
  hintName?: 'draft' | 'needsCategory' | 'publishNeedsDeadline' | 'reopenNeedsDeadline';
};

/** Returns the event's primary action. It is `edit` while the server would refuse to publish or reopen. */
export function useNextStep({ status, regDeadline, endDate, categories }: Event): NextStep {
  const hasDeadlinePassed = useServerTime((now) => now >= new Date(regDeadline));

  if (status === 'draft') {
    if (categories.length === 0) return { action: 'edit', hintName: 'needsCategory' };
    if (hasDeadlinePassed) return { action: 'edit', hintName: 'publishNeedsDeadline' };
    return { action: 'publish', hintName: 'draft' };
  }
  if (status === 'cancelled' || endDate < getAssociationDate()) return { action: 'copy' };
  if (status === 'published') return { action: 'edit' };
  return hasDeadlinePassed ? { action: 'edit', hintName: 'reopenNeedsDeadline' } : { action: 'reopen' };
}
