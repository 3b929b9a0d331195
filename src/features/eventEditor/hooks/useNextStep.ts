import type { Event } from '@/core/api/types';
import { useServerTime } from '@/shared/state/serverTime';

import { useHasEnded } from './useHasEnded';

type NextStep = {
  action: 'publish' | 'reopen' | 'edit' | 'copy';
  hintName?: 'draft' | 'needsCategory' | 'publishNeedsDeadline' | 'reopenNeedsDeadline';
};

/** Returns the event's primary action. It is `edit` while the server would refuse to publish or reopen. */
export function useNextStep(event: Event): NextStep {
  const { status, regDeadline, categories } = event;
  const hasEnded = useHasEnded(event);
  const hasDeadlinePassed = useServerTime((now) => now >= new Date(regDeadline));

  if (status === 'draft') {
    if (categories.length === 0) return { action: 'edit', hintName: 'needsCategory' };
    if (hasDeadlinePassed) return { action: 'edit', hintName: 'publishNeedsDeadline' };
    return { action: 'publish', hintName: 'draft' };
  }
  if (status === 'cancelled' || hasEnded) return { action: 'copy' };
  if (status === 'published') return { action: 'edit' };
  return hasDeadlinePassed ? { action: 'edit', hintName: 'reopenNeedsDeadline' } : { action: 'reopen' };
}
