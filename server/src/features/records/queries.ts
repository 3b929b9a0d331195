import sql, { type Sql } from 'sql-template-tag';

import {
  buildOptionalFilter,
  buildNormalizedSearchFilter,
  buildSubstringCondition,
} from '../../database/filters.js';
import { queryRowsByName } from '../../database/nameSearch.js';
import { buildNewestIdsQuery } from '../../database/newestIds.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { contactSchema, isEmail } from '../../http/contactFields.js';
import { buildPage, type Page, type PageQuery } from '../../http/pagination.js';
import { upiReferenceSchema } from '../../http/upiFields.js';
import { convertPaymentFacts, type PaymentFacts } from '../entries/paymentState.js';
import { ENTRY_TABLES, PAYMENT_FACT_COLUMNS, PAYMENT_REFERENCE_EXPRESSION } from '../entries/rowQueries.js';
import { SKATER_COLUMNS, SKATER_TABLES, type SkaterRow } from '../skaters/queries.js';
import { buildUserSearchFilter } from '../users/searchQueries.js';
import type {
  EntryRecord,
  PaymentRecord,
  PaymentRecordQuery,
  SkaterRecord,
  SkaterRecordQuery,
} from './schemas.js';

type SkaterRecordRow = SkaterRow & Pick<SkaterRecord, 'ownerName'>;

const PAYMENT_SEARCH_TEXT = sql`(payments.order_id || ' ' || coalesce(payments.provider_txn_id, ''))`;

// A shorter text would be found in many references and phone numbers.
const MIN_IDENTIFIER_LENGTH = 4;

/** Filters on `skaters`: by the name or registration number, by the owner's name or contact, and by the claim contact. */
function buildSkaterFilters(search: string): Sql[] {
  const isShortNumber = !/\p{L}/u.test(search) && search.replace(/^0+/, '').length < MIN_IDENTIFIER_LENGTH;
  const ownerFilter = sql`AND skaters.owner_user_id IN (SELECT id FROM users WHERE true ${buildUserSearchFilter(search)})`;
  const contact = contactSchema.safeParse(search).data;
  return [
    buildNormalizedSearchFilter(search, sql`skaters.search_text`),
    ...(isShortNumber ? [] : [ownerFilter]),
    ...(contact ? [sql`AND skaters.claim_contact = ${contact}`] : []),
    ...(contact && !isEmail(contact) ? [buildUnverifiedPhoneFilter(contact)] : []),
  ];
}

/** A filter on `skaters`. Anyone can enter any unverified number, so it matches only while no user signs in with it. */
function buildUnverifiedPhoneFilter(phone: string): Sql {
  return sql`
    AND skaters.owner_user_id = ANY(ARRAY(
      SELECT id FROM users WHERE unverified_phone = ${phone} AND NOT EXISTS (SELECT FROM users WHERE phone = ${phone})
    ))`;
}

/** Conditions on `entries`. */
function buildSkaterConditions(search: string): Sql[] {
  return buildSkaterFilters(search).map(
    (filter) => sql`skater_id IN (SELECT id FROM skaters WHERE true ${filter})`,
  );
}

function buildPaymentCondition(search: string): Sql {
  if (search.length < MIN_IDENTIFIER_LENGTH) return sql`false`;
  // A UPI reference is searched as it is shown or pasted: in groups of four, or after a label such as "UTR:".
  return buildSubstringCondition(upiReferenceSchema.safeParse(search).data ?? search, PAYMENT_SEARCH_TEXT);
}

/** A condition on `entries`. */
function buildPaidEntryCondition(search: string): Sql {
  return sql`entries.id IN (SELECT entry_id FROM payments WHERE ${buildPaymentCondition(search)})`;
}

export async function listSkaterRecords(
  database: Queryable,
  query: SkaterRecordQuery,
): Promise<Page<SkaterRecordRow>> {
  const { ownerUserId, search = '' } = query;
  const rows = await queryRowsByName<SkaterRecordRow>(
    database,
    {
      selection: sql`
        SELECT ${SKATER_COLUMNS},
          coalesce((SELECT name FROM users WHERE id = skaters.owner_user_id), skaters.parent_name) AS "ownerName"
        FROM ${SKATER_TABLES}
        WHERE skaters.deleted_at IS NULL ${buildOptionalFilter(ownerUserId, sql`skaters.owner_user_id = ${ownerUserId}`)}`,
      sortKey: sql`skaters.normalized_name`,
      idColumn: sql`skaters.id`,
      searchFilters: [
        ...buildSkaterFilters(search),
        sql`AND skaters.id IN (SELECT skater_id FROM entries WHERE ${buildPaidEntryCondition(search)})`,
      ],
    },
    query,
  );
  return buildPage(rows, query.limit, (skater) => skater.fullName);
}

export async function listEntryRecords(database: Queryable, query: PageQuery): Promise<Page<EntryRecord>> {
  const { search, limit } = query;
  const conditions = search
    ? [...buildSkaterConditions(search), buildPaidEntryCondition(search)]
    : [sql`true`];
  const rows = await queryRows<Omit<EntryRecord, 'paymentState'> & PaymentFacts>(
    database,
    sql`
      SELECT entries.id, skaters.full_name AS "skaterName", skaters.registration_no AS "registrationNo",
        clubs.name AS "clubName", events.title AS "eventTitle", entries.status,
        entries.status_cause AS "statusCause", entries.created_at AS "createdAt", ${PAYMENT_FACT_COLUMNS}
      FROM ${ENTRY_TABLES}
      WHERE entries.id IN (${buildNewestIdsQuery(sql`entries`, conditions, query)})
      ORDER BY entries.created_at DESC, entries.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows.map(convertPaymentFacts), limit, (entry) => entry.createdAt);
}

export async function listPaymentRecords(
  database: Queryable,
  query: PaymentRecordQuery,
): Promise<Page<PaymentRecord>> {
  const { entryId, search, limit } = query;
  const searchConditions = search
    ? [
        ...buildSkaterConditions(search).map(
          (condition) => sql`entry_id IN (SELECT id FROM entries WHERE ${condition})`,
        ),
        buildPaymentCondition(search),
      ]
    : [sql`true`];
  const conditions = searchConditions.map(
    (condition) => sql`${condition} ${buildOptionalFilter(entryId, sql`entry_id = ${entryId}`)}`,
  );
  const rows = await queryRows<PaymentRecord>(
    database,
    sql`
      SELECT payments.id, payments.entry_id AS "entryId", payments.order_id AS "orderId",
        payments.method, ${PAYMENT_REFERENCE_EXPRESSION} AS reference, payments.receipt_number AS "receiptNumber",
        payments.provider_txn_id AS "providerTxnId", payments.amount_paise AS "amountPaise", payments.status,
        EXISTS (SELECT FROM refunds WHERE payment_id = payments.id AND status <> 'refunded') AS "isRefundDue",
        payments.created_at AS "createdAt", skaters.full_name AS "skaterName", events.title AS "eventTitle"
      FROM ${ENTRY_TABLES} JOIN payments ON payments.entry_id = entries.id
      WHERE payments.id IN (${buildNewestIdsQuery(sql`payments`, conditions, query)})
      ORDER BY payments.created_at DESC, payments.id DESC LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (payment) => payment.createdAt);
}
