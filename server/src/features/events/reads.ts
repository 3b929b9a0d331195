import { assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { getAssociationDate } from '../../time/calendar.js';
import { describeAttachments } from '../files/attachments.js';
import { applyTitles } from '../files/attachmentTitles.js';
import { addDobRange } from './categoryRules.js';
import { type EventRow, getEvent, listEvents } from './queries.js';
import type { Event, EventListQuery, EventSummary } from './schemas.js';

export function readEvents(
  { pool, clock }: Dependencies,
  user: SessionUser,
  query: EventListQuery,
): Promise<Page<EventSummary>> {
  return listEvents(pool, user, query, getAssociationDate(clock.getCurrentTime()));
}

export async function readVisibleEvent(
  database: Queryable,
  user: SessionUser,
  eventId: string,
): Promise<EventRow> {
  const event = await getEvent(database, eventId);
  if (event.status === 'draft') assertDistrictScope(user, event.districtId);
  return event;
}

export async function readEvent(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
): Promise<Event> {
  const { feePaise, documentTitles, ...event } = await readVisibleEvent(dependencies.pool, user, eventId);
  return {
    ...event,
    feeInr: feePaise,
    categories: event.categories.map((category) => addDobRange(category, event)),
    documents: applyTitles(
      await describeAttachments(dependencies, dependencies.pool, event.documents),
      documentTitles,
    ),
  };
}
