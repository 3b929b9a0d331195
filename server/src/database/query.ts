import type { Pool, PoolClient, QueryResultRow } from 'pg';
import sql, { type Sql } from 'sql-template-tag';

import { RequestError } from '../http/RequestError.js';

/** The pool for a single statement, or a client inside a transaction. */
export type Queryable = Pool | PoolClient;

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  statement: Sql,
): Promise<Row[]> {
  const { rows } = await database.query<Row>(statement.text, statement.values);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  statement: Sql,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, statement);
  return row;
}

/** Returns the first row, and throws `not_found` when there is none. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  statement: Sql,
): Promise<Row> {
  const row = await queryOptionalRow<Row>(database, statement);
  if (!row) throw new RequestError('not_found');
  return row;
}

export async function queryExists(database: Queryable, statement: Sql): Promise<boolean> {
  const { exists } = await queryRow<{ exists: boolean }>(database, sql`SELECT EXISTS (${statement})`);
  return exists;
}

/** Returns the number of affected rows. */
export async function executeStatement(database: Queryable, statement: Sql): Promise<number> {
  const { rowCount } = await database.query(statement.text, statement.values);
  return rowCount ?? 0;
}
