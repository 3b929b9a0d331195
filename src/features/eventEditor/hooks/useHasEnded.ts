import type { Event } from '@/core/api/types';
import { getAssociationDate } from '@/shared/formatting/dates';
import { useServerTime } from '@/shared/state/serverTime';

export function useHasEnded({ endDate }: Event): boolean {
  return useServerTime((now) => endDate < getAssociationDate(now));
}
