import { getAssociationDate } from '../../time/calendar.js';
import type { EventSummary } from './schemas.js';

// regDeadline is exclusive: a request at exactly regDeadline is refused.
export function isBeforeDeadline({ regDeadline }: Pick<EventSummary, 'regDeadline'>, now: Date): boolean {
  return now < new Date(regDeadline);
}

export function hasEventEnded({ endDate }: Pick<EventSummary, 'endDate'>, now: Date): boolean {
  return endDate < getAssociationDate(now);
}
