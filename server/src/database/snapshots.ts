/**
 * Finds the rows that were written since an earlier read. A timestamp cannot do that, because a transaction can commit
 * after a later one has been read.
 */
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';

import { type Queryable, queryRow } from './query.js';

/** PostgreSQL's `xmin:xmax:xip_list`: the transactions from `xmax` on, and those in `xip_list`, had not committed. */
export const snapshotSchema = z
  .string()
  .max(4000)
  .regex(/^\d{1,18}:\d{1,18}:(\d{1,18}(,\d{1,18})*)?$/);

/** Call it before the read, so that a concurrent write is repeated in the next one instead of missed. */
export async function getSnapshot(database: Queryable): Promise<string> {
  const { snapshot } = await queryRow<{ snapshot: string }>(
    database,
    sql`SELECT pg_current_snapshot()::text AS snapshot`,
  );
  return snapshot;
}

/** True for a row of `table` whose current version was not visible in `snapshot`. */
export function buildChangedCondition(table: Sql, snapshot: string): Sql {
  const [nextTransactionId, ...openTransactionIds] = snapshot.match(/\d+/g)?.slice(1) ?? [];
  // xid has no ordering operators; age() compares across its wraparound.
  return sql`(
    age(${table}.xmin) <= age(${nextTransactionId}::xid8::xid)
    OR ${table}.xmin = ANY(${openTransactionIds}::xid8[]::xid[])
  )`;
}
