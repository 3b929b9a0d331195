import sql, { join, type Sql } from 'sql-template-tag';

import type { PageQuery } from '../http/pagination.js';
import { buildOptionalFilter } from './filters.js';

/**
 * Selects the IDs of the newest rows of `table` that meet any of `conditions`. Each condition gets its own limited
 * subquery, so that PostgreSQL can read the trigram index for a rare text and the date index for a common one.
 * An OR across two tables would allow neither.
 */
export function buildNewestIdsQuery(table: Sql, conditions: Sql[], { cursor, limit }: PageQuery): Sql {
  const subqueries = conditions.map(
    (condition) => sql`(
      SELECT id FROM ${table}
      WHERE ${condition} ${buildOptionalFilter(cursor, sql`(created_at, id) < (${cursor?.sortKey}, ${cursor?.id})`)}
      ORDER BY created_at DESC, id DESC LIMIT ${limit + 1}
    )`,
  );
  return join(subqueries, ' UNION ');
}
