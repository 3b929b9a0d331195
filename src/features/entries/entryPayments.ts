import type { Entry } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';

import { getSkaterName } from './entryState';

const MINUTES_PER_HOUR = 60;

export function sumFees(entries: Entry[]): number {
  return entries.reduce((sum, entry) => sum + entry.feePaise, 0);
}

/** `Ananya Rao and Arjun Rao`. Hermes has no `Intl.ListFormat`. */
export function formatSkaterNames(entries: Entry[]): string {
  const names = entries.map(getSkaterName);
  const lastName = names.pop() ?? '';
  return names.length === 0 ? lastName : i18n.t('entries.nameList', { names: names.join(', '), lastName });
}

export function formatTimeLeft(minutesLeft: number): string {
  return minutesLeft < MINUTES_PER_HOUR
    ? i18n.t('entries.minutesLeft', { count: minutesLeft })
    : i18n.t('entries.hoursLeft', { count: Math.floor(minutesLeft / MINUTES_PER_HOUR) });
}
