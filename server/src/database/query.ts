import pg, { type ClientBase, type Pool, type QueryConfig, type QueryResult, type QueryResultRow } from 'pg';
import sql, { raw, Sql } from 'sql-template-tag';

import { RequestError } from '../http/RequestError.js';
import { retryOnLockTimeout } from './lockRetry.js';

/** The pool for a single statement, or a client inside a transaction. */
export type Queryable = Pool | ClientBase;

type Statement = Sql | QueryConfig;

const statementNamesByText = new Map<string, string>();

/**
 * Names a frequent statement, so that each connection parses it once and can reuse its plan. Connections keep
 * every named statement, so its text must have a fixed number of variants. PostgreSQL can plan it without
 * the parameter values, so its best plan must not depend on them, as that of an indexed search does.
 */
export function prepareStatement({ text, values }: Sql): QueryConfig {
  const name = statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return { name, text, values };
}

/** The text of a search's statement varies with its words, so it has no fixed number of variants. */
export function prepareUnlessSearching(statement: Sql, search: string | undefined): Statement {
  return search ? statement : prepareStatement(statement);
}

/** For a prepared statement. PostgreSQL plans one anew on every call while it can see an array's length. */
export function buildArrayParameter(values: string[] | Buffer[], elementType: 'uuid' | 'bytea'): Sql {
  const arrayType = raw(`${elementType}[]`);
  return sql`(SELECT ${values}::${arrayType})::${arrayType}`;
}

function sendStatement<Row extends QueryResultRow>(
  database: Queryable,
  statement: Statement,
): Promise<QueryResult<Row>> {
  const config = statement instanceof Sql ? { text: statement.text, values: statement.values } : statement;
  // On a client, a lock timeout aborts the transaction, which runInTransaction repeats whole.
  return database instanceof pg.Pool
    ? retryOnLockTimeout(() => database.query<Row>(config))
    : database.query<Row>(config);
}

export async function queryRows<Row extends QueryResultRow>(
  database: Queryable,
  statement: Statement,
): Promise<Row[]> {
  const { rows } = await sendStatement<Row>(database, statement);
  return rows;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  database: Queryable,
  statement: Statement,
): Promise<Row | undefined> {
  const [row] = await queryRows<Row>(database, statement);
  return row;
}

/** Returns the first row, and throws `not_found` when there is none. */
export async function queryRow<Row extends QueryResultRow>(
  database: Queryable,
  statement: Statement,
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
export async function executeStatement(database: Queryable, statement: Statement): Promise<number> {
  const { rowCount } = await sendStatement(database, statement);
  return rowCount ?? 0;
}
