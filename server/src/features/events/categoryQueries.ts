import type { PoolClient } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { buildJsonArray } from '../../database/json.js';
import { executeStatement, type Queryable, queryRows } from '../../database/query.js';
import type { EntryCategory } from './schemas.js';

/** Makes `categories` the ones that the event offers, and rewrites the event's summaries of them. */
export async function replaceCategories(
  client: PoolClient,
  eventId: string,
  categories: EntryCategory[],
): Promise<void> {
  const codes = categories.map((category) => category.code);
  await executeStatement(
    client,
    sql`
      UPDATE event_categories SET is_removed = true
      WHERE event_id = ${eventId} AND NOT is_removed AND code <> ALL(${codes})`,
  );

  const records = categories.map((category, sortIndex) => ({ ...category, sortIndex }));
  await executeStatement(
    client,
    sql`
      WITH categories AS (
        INSERT INTO event_categories (event_id, code, sort_index, name, discipline, min_age, max_age, gender)
        SELECT ${eventId}, * FROM json_to_recordset(${JSON.stringify(records)}) AS records (
          code text, "sortIndex" integer, name text, discipline text, "minAge" integer, "maxAge" integer, gender text
        )
        ON CONFLICT (event_id, code) DO UPDATE SET sort_index = excluded.sort_index, name = excluded.name,
          discipline = excluded.discipline, min_age = excluded.min_age, max_age = excluded.max_age,
          gender = excluded.gender, is_removed = false
        RETURNING *
      )
      UPDATE events SET
        disciplines = ARRAY(SELECT discipline FROM categories GROUP BY discipline ORDER BY min(sort_index)),
        age_groups = to_jsonb(ARRAY(
          SELECT jsonb_build_object('minAge', min_age, 'maxAge', max_age) FROM categories
          GROUP BY min_age, max_age ORDER BY min_age, max_age
        ))
      WHERE id = ${eventId}`,
  );
}

/** Includes removed categories, which an inactive entry can still refer to. */
export function listAllCategories(database: Queryable, eventId: string): Promise<EntryCategory[]> {
  return queryRows<EntryCategory>(
    database,
    sql`
      SELECT code, name, discipline, min_age AS "minAge", max_age AS "maxAge", gender FROM event_categories
      WHERE event_id = ${eventId} ORDER BY sort_index, code`,
  );
}

/** A JSON array of the `event_categories` rows that match `condition`, as `EntryCategory` objects. */
export function buildCategoriesExpression(condition: Sql): Sql {
  return buildJsonArray(sql`
    SELECT code, name, discipline, min_age AS "minAge", max_age AS "maxAge", gender FROM event_categories
    WHERE ${condition} ORDER BY sort_index`);
}
