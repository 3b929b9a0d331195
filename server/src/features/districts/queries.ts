import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { buildNormalizedSearchFilter } from '../../database/filters.js';
import { buildNameCursorFilter } from '../../database/nameSearch.js';
import { executeStatement, type Queryable, queryExists, queryRow, queryRows } from '../../database/query.js';
import { addFormattedPhone } from '../../http/contactFields.js';
import { buildPage, type Page } from '../../http/pagination.js';
import type { District, DistrictListQuery, NewDistrict } from './schemas.js';

type DistrictRow = Omit<District, 'formattedContactPhone'>;

const DISTRICT_SELECTION = sql`
  SELECT id, name, kannada_name AS "kannadaName", contact_phone AS "contactPhone", contact_email AS "contactEmail",
    active,
    ARRAY(
      SELECT users.name FROM role_grants JOIN users ON users.id = role_grants.user_id
      WHERE role_grants.district_id = districts.id AND users.name IS NOT NULL ORDER BY users.normalized_name
    ) AS "officialNames",
    (SELECT count(*) FROM role_grants WHERE role_grants.district_id = districts.id) AS "officialCount",
    (SELECT count(*) FROM clubs WHERE clubs.district_id = districts.id AND clubs.status = 'approved') AS "clubCount"
  FROM districts`;

export async function listDistricts(
  database: Queryable,
  { scope, search, cursor, limit }: DistrictListQuery,
): Promise<Page<District>> {
  const rows = await queryRows<DistrictRow>(
    database,
    sql`
      ${DISTRICT_SELECTION}
      WHERE (active OR ${scope === 'all'})
        ${buildNormalizedSearchFilter(search, sql`search_text`)}
        ${buildNameCursorFilter(cursor, sql`normalized_name`, sql`id`)}
      ORDER BY normalized_name, id LIMIT ${limit + 1}`,
  );
  return buildPage(rows.map(addFormattedPhone), limit, (district) => district.name);
}

export async function getDistrict(database: Queryable, districtId: string): Promise<District> {
  return addFormattedPhone(
    await queryRow<DistrictRow>(database, sql`${DISTRICT_SELECTION} WHERE id = ${districtId}`),
  );
}

export async function lockDistrict(client: PoolClient, districtId: string): Promise<District> {
  return addFormattedPhone(
    await queryRow<DistrictRow>(
      client,
      sql`${DISTRICT_SELECTION} WHERE id = ${districtId} FOR NO KEY UPDATE`,
    ),
  );
}

export function isDistrictActive(database: Queryable, districtId: string): Promise<boolean> {
  return queryExists(database, sql`SELECT FROM districts WHERE id = ${districtId} AND active`);
}

export async function insertDistrict(database: Queryable, district: NewDistrict): Promise<void> {
  await executeStatement(
    database,
    sql`
      INSERT INTO districts (id, name, kannada_name, contact_phone, contact_email)
      VALUES (${district.id}, ${district.name}, ${district.kannadaName}, ${district.contactPhone}, ${district.contactEmail})`,
  );
}

/** Skips a district that is stored under any of its names, and returns the IDs of the others. */
export async function insertMissingDistricts(
  database: Queryable,
  districts: { name: string; kannadaName: string; aliases: string[] }[],
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    sql`
      INSERT INTO districts (name, kannada_name)
      SELECT name, "kannadaName"
      FROM json_to_recordset(${JSON.stringify(districts)}) AS listed (name text, "kannadaName" text, aliases text[])
      WHERE NOT EXISTS (
        SELECT FROM districts, unnest(aliases || ARRAY[listed.name, "kannadaName"]) AS spelling
        WHERE normalize_text(spelling) IN (districts.normalized_name, normalize_text(districts.kannada_name))
      )
      ON CONFLICT DO NOTHING RETURNING id`,
  );
  return rows.map((row) => row.id);
}

export async function updateDistrict(database: Queryable, district: District): Promise<void> {
  await executeStatement(
    database,
    sql`
      UPDATE districts SET name = ${district.name}, kannada_name = ${district.kannadaName}, active = ${district.active},
        contact_phone = ${district.contactPhone}, contact_email = ${district.contactEmail}
      WHERE id = ${district.id}`,
  );
}
