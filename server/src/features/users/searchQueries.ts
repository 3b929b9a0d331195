import { parseDigits } from 'libphonenumber-js/max';
import sql, { type Sql } from 'sql-template-tag';

import {
  buildOptionalFilter,
  buildNormalizedSearchFilter,
  buildSubstringCondition,
} from '../../database/filters.js';
import { queryRowsByName } from '../../database/nameSearch.js';
import type { Queryable } from '../../database/query.js';
import { contactSchema, isEmail } from '../../http/contactFields.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { USER_SELECTION } from './queries.js';
import type { User, UserListQuery } from './schemas.js';

const STAFF_CONDITION = sql`users.id IN (
  SELECT user_id FROM role_grants WHERE role = 'state_admin' OR club_id IS NOT NULL OR district_id IS NOT NULL
)`;

/** `search` is a contact in any notation that sign-in accepts, or a part of a name or contact. */
export function buildUserSearchFilter(search = ''): Sql {
  const contact = contactSchema.safeParse(search).data;
  if (contact && !isEmail(contact)) return sql`AND users.phone = ${contact}`;

  const text = contact ?? search;
  // Leading zeros are a dialing prefix, which the stored E.164 number lacks.
  const digits = /[\p{L}@]/u.test(text) ? '' : parseDigits(text).replace(/^0+/, '');
  if (digits) return sql`AND ${buildSubstringCondition(digits, sql`users.phone`)}`;

  const wordFilter = buildNormalizedSearchFilter(text, sql`users.search_text`);
  return isEmail(text)
    ? sql`${wordFilter} AND ${buildSubstringCondition(text, sql`users.email`)}`
    : wordFilter;
}

export async function listUsers(database: Queryable, query: UserListQuery): Promise<Page<User>> {
  const { scope, clubId, districtId, search, limit } = query;
  const selection = sql`
    ${USER_SELECTION}
    WHERE users.deleted_at IS NULL AND ${scope === 'staff' ? STAFF_CONDITION : sql`true`}
      ${buildOptionalFilter(clubId, sql`users.id IN (SELECT user_id FROM role_grants WHERE club_id = ${clubId})`)}
      ${buildOptionalFilter(districtId, sql`users.id IN (SELECT user_id FROM role_grants WHERE district_id = ${districtId})`)}`;
  const rows = await queryRowsByName<User>(
    database,
    {
      selection,
      sortKey: sql`users.normalized_name`,
      idColumn: sql`users.id`,
      searchFilters: [buildUserSearchFilter(search)],
    },
    query,
  );
  return buildPage(rows, limit, (user) => user.name ?? '');
}
