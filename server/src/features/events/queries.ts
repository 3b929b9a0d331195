import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildEventManageability } from '../../authorization/visibility.js';
import { buildNormalizedSearchFilter, buildOptionalFilter } from '../../database/filters.js';
import {
  executeStatement,
  prepareStatement,
  prepareUnlessSearching,
  type Queryable,
  queryOptionalRow,
  queryRow,
  queryRows,
} from '../../database/query.js';
import { buildPage, type Page } from '../../http/pagination.js';
import type { AttachmentTitles } from '../files/attachmentTitles.js';
import { buildCategoriesExpression, replaceCategories } from './categoryQueries.js';
import type { EntryCategory, Event, EventListQuery, EventStatus, EventSummary, Payee } from './schemas.js';

export type EventRow = Omit<Event, 'feeInr' | 'categories' | 'documents'> & {
  feePaise: number;
  categories: EntryCategory[];
  documents: string[];
  documentTitles: AttachmentTitles;
};

/** The fields of an event that an organizer edits. */
export type EventContent = Omit<
  EventRow,
  | 'districtName'
  | 'districtKannadaName'
  | 'disciplines'
  | 'ageGroups'
  | 'status'
  | 'cancelReason'
  | 'version'
  | 'createdBy'
>;

const EVENT_SUMMARY_COLUMNS = sql`
  events.id, events.title, events.level, events.district_id AS "districtId", districts.name AS "districtName",
  districts.kannada_name AS "districtKannadaName", events.venue, events.start_date AS "startDate",
  events.end_date AS "endDate", events.reg_deadline AS "regDeadline", events.disciplines,
  events.age_groups AS "ageGroups", events.status`;

export const PAYEE_EXPRESSION = sql`
  CASE WHEN events.payee_upi_id IS NOT NULL
    THEN json_build_object('name', events.payee_name, 'upiId', events.payee_upi_id)
  END`;

function buildScopeCondition(user: SessionUser, { scope }: EventListQuery): Sql {
  if (scope === 'drafts') return sql`events.status = 'draft' AND ${buildEventManageability(user)}`;
  if (scope === 'managed') return sql`events.status <> 'draft' AND ${buildEventManageability(user)}`;
  return sql`events.status <> 'draft'`;
}

function buildDateRangeCondition({ month, period, scope }: EventListQuery, today: string): Sql {
  if (month) {
    const firstDay = `${month}-01`;
    const overlapsMonth = sql`events.end_date >= ${firstDay} AND events.start_date < ${firstDay}::date + interval '1 month'`;
    return period === 'past' ? sql`${overlapsMonth} AND events.end_date < ${today}` : overlapsMonth;
  }
  if (scope === 'drafts') return sql`true`;
  return period === 'past' ? sql`events.end_date < ${today}` : sql`events.end_date >= ${today}`;
}

export async function listEvents(
  database: Queryable,
  user: SessionUser,
  query: EventListQuery,
  today: string,
): Promise<Page<EventSummary>> {
  const { period, level, districtId, discipline, search, cursor, limit } = query;
  const [direction, comparison] = period === 'past' ? [sql`DESC`, sql`<`] : [sql`ASC`, sql`>`];
  const statement = sql`
    SELECT ${EVENT_SUMMARY_COLUMNS}, events.fee_paise AS "feeInr"
    FROM events LEFT JOIN districts ON districts.id = events.district_id
    WHERE ${buildScopeCondition(user, query)} AND ${buildDateRangeCondition(query, today)}
      ${buildOptionalFilter(level, sql`events.level = ${level}`)}
      ${buildOptionalFilter(districtId, sql`events.district_id = ${districtId}`)}
      ${buildOptionalFilter(discipline, sql`${discipline} = ANY(events.disciplines)`)}
      ${buildNormalizedSearchFilter(search, sql`concat_ws(' ', events.normalized_title, events.normalized_venue, districts.search_text)`)}
      ${buildOptionalFilter(cursor, sql`(events.start_date, events.id) ${comparison} (${cursor?.sortKey}, ${cursor?.id})`)}
    ORDER BY events.start_date ${direction}, events.id ${direction} LIMIT ${limit + 1}`;
  const rows = await queryRows<EventSummary>(database, prepareUnlessSearching(statement, search));
  return buildPage(rows, limit, (event) => event.startDate);
}

export function getEvent(database: Queryable, eventId: string): Promise<EventRow> {
  return queryRow<EventRow>(
    database,
    prepareStatement(sql`
      SELECT ${EVENT_SUMMARY_COLUMNS}, events.description, events.schedule, events.documents, events.version,
        events.max_categories_per_entry AS "maxCategoriesPerEntry", events.cancel_reason AS "cancelReason",
        events.fee_paise AS "feePaise", events.created_by AS "createdBy", ${PAYEE_EXPRESSION} AS payee, events.document_titles AS "documentTitles",
        ${buildCategoriesExpression(sql`event_id = events.id AND NOT is_removed`)} AS categories
      FROM events LEFT JOIN districts ON districts.id = events.district_id
      WHERE events.id = ${eventId}`),
  );
}

/** Finds the payee of the newest published event of the district, or of the state when `districtId` is `null`. */
export function findLastPayee(database: Queryable, districtId: string | null): Promise<Payee | undefined> {
  return queryOptionalRow<Payee>(
    database,
    sql`
      SELECT payee_name AS name, payee_upi_id AS "upiId" FROM events
      WHERE district_id IS NOT DISTINCT FROM ${districtId} AND payee_upi_id IS NOT NULL AND status <> 'draft'
      ORDER BY created_at DESC, id LIMIT 1`,
  );
}

export async function insertEvent(
  client: PoolClient,
  event: EventContent,
  createdBy: string,
  createdAt: Date,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      INSERT INTO events (
        id, title, description, level, district_id, venue, start_date, end_date, reg_deadline, fee_paise,
        max_categories_per_entry, schedule, documents, document_titles, payee_name, payee_upi_id, status,
        created_by, created_at
      )
      VALUES (
        ${event.id}, ${event.title}, ${event.description}, ${event.level}, ${event.districtId}, ${event.venue},
        ${event.startDate}, ${event.endDate}, ${event.regDeadline}, ${event.feePaise}, ${event.maxCategoriesPerEntry},
        ${JSON.stringify(event.schedule)}, ${event.documents}, ${event.documentTitles}, ${event.payee?.name},
        ${event.payee?.upiId}, 'draft', ${createdBy}, ${createdAt}
      )`,
  );
  await replaceCategories(client, event.id, event.categories);
}

export async function updateEvent(client: PoolClient, event: EventContent): Promise<void> {
  await executeStatement(
    client,
    sql`
      UPDATE events SET title = ${event.title}, description = ${event.description}, level = ${event.level},
        district_id = ${event.districtId}, venue = ${event.venue}, start_date = ${event.startDate},
        end_date = ${event.endDate}, reg_deadline = ${event.regDeadline}, fee_paise = ${event.feePaise},
        max_categories_per_entry = ${event.maxCategoriesPerEntry}, schedule = ${JSON.stringify(event.schedule)},
        documents = ${event.documents}, document_titles = ${event.documentTitles},
        payee_name = ${event.payee?.name}, payee_upi_id = ${event.payee?.upiId}, version = version + 1
      WHERE id = ${event.id}`,
  );
  await replaceCategories(client, event.id, event.categories);
}

export async function updateEventStatus(
  client: PoolClient,
  eventId: string,
  status: EventStatus,
  cancelReason?: string,
): Promise<void> {
  await executeStatement(
    client,
    sql`UPDATE events SET status = ${status}, cancel_reason = ${cancelReason} WHERE id = ${eventId}`,
  );
}

export async function deleteEvent(client: PoolClient, eventId: string): Promise<void> {
  await executeStatement(client, sql`DELETE FROM events WHERE id = ${eventId}`);
}
