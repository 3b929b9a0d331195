import sql from 'sql-template-tag';

import { buildNameKeys } from '../../database/nameSearch.js';
import { type Queryable, queryRows } from '../../database/query.js';

export type NameKeys = { sortedKey: string; unspacedKey: string };
export type DistrictRow = { id: string; name: string; kannadaName: string | null };
export type ClubRow = { id: string; name: string; districtId: string; isActive: boolean };

const MIN_SUGGESTION_SIMILARITY = 0.35;

export function listNameKeys(database: Queryable, names: string[]): Promise<(NameKeys & { name: string })[]> {
  const { sortedKey, unspacedKey } = buildNameKeys(sql`names`);
  return queryRows(
    database,
    sql`
      SELECT name, ${sortedKey} AS "sortedKey", ${unspacedKey} AS "unspacedKey"
      FROM (
        SELECT name, normalize_text(name) AS normalized_name, build_name_key(name) AS name_key
        FROM unnest(${names}::text[]) AS name
      ) AS names`,
  );
}

export function listActiveDistricts(database: Queryable): Promise<DistrictRow[]> {
  return queryRows(database, sql`SELECT id, name, kannada_name AS "kannadaName" FROM districts WHERE active`);
}

export function listUnrejectedClubs(database: Queryable): Promise<ClubRow[]> {
  return queryRows(
    database,
    sql`
      SELECT clubs.id, clubs.name, district_id AS "districtId", status = 'approved' AND districts.active AS "isActive"
      FROM clubs JOIN districts ON districts.id = clubs.district_id WHERE status <> 'rejected'`,
  );
}

/** Returns the most similar club of `clubIds` for each of `names` that has one. */
export function listClubSuggestions(
  database: Queryable,
  names: string[],
  clubIds: string[],
): Promise<{ name: string; suggestion: string }[]> {
  return queryRows(
    database,
    sql`
      WITH names AS MATERIALIZED (SELECT name, normalize_text(name) AS normalized_name FROM unnest(${names}::text[]) AS name)
      SELECT DISTINCT ON (names.name) names.name, clubs.name AS suggestion
      FROM names, clubs, similarity(names.normalized_name, clubs.normalized_name) AS score
      WHERE clubs.id = ANY(${clubIds}) AND score >= ${MIN_SUGGESTION_SIMILARITY}
      ORDER BY names.name, score DESC, clubs.name`,
  );
}
