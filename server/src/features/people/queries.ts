import { parseDigits } from 'libphonenumber-js/max';
import sql, { type Sql } from 'sql-template-tag';

import { buildOptionalFilter, buildSearchFilter } from '../../database/filters.js';
import { type Queryable, queryRows } from '../../database/query.js';
import { contactSchema } from '../../http/contactFields.js';
import { buildPage, type Page } from '../../http/pagination.js';
import { USER_SELECTION } from '../account/queries.js';
import type { User } from '../account/schemas.js';
import type { UserListQuery } from './schemas.js';

const SORT_KEY = sql`coalesce(users.name, '')`;
const STAFF_CONDITION = sql`users.id IN (
  SELECT user_id FROM role_grants WHERE role = 'state_admin' OR club_id IS NOT NULL OR district_id IS NOT NULL
)`;

/** `search` is a contact in any notation that sign-in accepts, or a part of a name or contact. */
function buildUserSearchFilter(search = ''): Sql {
  const text = contactSchema.safeParse(search).data ?? search;
  // Leading zeros are a dialing prefix, which the stored E.164 number lacks.
  const digits = /[\p{L}@]/u.test(text) ? '' : parseDigits(text).replace(/^0+/, '');
  return digits
    ? buildSearchFilter(digits, sql`users.phone`)
    : buildSearchFilter(text, sql`(coalesce(users.name, '') || ' ' || coalesce(users.email, ''))`);
}

export async function listUsers(
  database: Queryable,
  { scope, clubId, districtId, search, cursor, limit }: UserListQuery,
): Promise<Page<User>> {
  const rows = await queryRows<User>(
    database,
    sql`
      ${USER_SELECTION}
      WHERE users.deleted_at IS NULL AND ${scope === 'staff' ? STAFF_CONDITION : sql`true`}
        ${buildOptionalFilter(clubId, sql`users.id IN (SELECT user_id FROM role_grants WHERE club_id = ${clubId})`)}
        ${buildOptionalFilter(districtId, sql`users.id IN (SELECT user_id FROM role_grants WHERE district_id = ${districtId})`)}
        ${buildUserSearchFilter(search)}
        ${buildOptionalFilter(cursor, sql`(${SORT_KEY}, users.id) > (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY ${SORT_KEY}, users.id LIMIT ${limit + 1}`,
  );
  return buildPage(rows, limit, (user) => user.name ?? '');
}
