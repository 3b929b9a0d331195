import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/core/api/types';
import { countDaysBetween, formatShortDate, formatTime, getAssociationDate } from '@/shared/formatting/dates';
import { useServerTime } from '@/shared/state/serverTime';
import type { ColorToken } from '@/shared/theme';

const URGENT_DAY_COUNT = 7;

type RegistrationStatus = { isOpen: boolean; label: string; color: ColorToken };
type EventTiming = Pick<EventSummary, 'status' | 'regDeadline' | 'endDate'>;

export function isRegistrationOpen({ status, regDeadline }: EventTiming, now: Date): boolean {
  return status === 'published' && now < new Date(regDeadline);
}

/** Follows the server's clock, so an open screen changes at the deadline. */
export function useRegistrationStatus(event: EventTiming): RegistrationStatus {
  const { t } = useTranslation();
  const isOpen = useServerTime((now) => isRegistrationOpen(event, now));
  const today = getAssociationDate();

  if (event.status === 'cancelled')
    return { isOpen: false, label: t('events.registration.cancelled'), color: 'danger' };
  if (event.status === 'draft')
    return { isOpen: false, label: t('events.registration.draft'), color: 'secondaryText' };
  if (!isOpen) {
    const label = t(event.endDate < today ? 'events.registration.finished' : 'events.registration.closed');
    return { isOpen: false, label, color: 'secondaryText' };
  }

  const dayCount = countDaysBetween(today, getAssociationDate(event.regDeadline));
  return {
    isOpen: true,
    label: formatClosingLabel(t, event.regDeadline, dayCount),
    color: dayCount <= URGENT_DAY_COUNT ? 'warning' : 'secondaryText',
  };
}

function formatClosingLabel(t: TFunction, regDeadline: string, dayCount: number): string {
  if (dayCount === 0) return t('events.registration.closesToday', { time: formatTime(regDeadline) });
  if (dayCount === 1) return t('events.registration.closesTomorrow');
  if (dayCount <= URGENT_DAY_COUNT) return t('events.registration.closesInDays', { count: dayCount });
  return t('events.registration.closesOn', { date: formatShortDate(getAssociationDate(regDeadline)) });
}
