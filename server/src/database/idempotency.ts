import sql, { raw } from 'sql-template-tag';

import { RequestError } from '../http/RequestError.js';
import { prepareStatement, type Queryable, queryOptionalRow } from './query.js';

type TableName =
  | 'circulars'
  | 'clubs'
  | 'districts'
  | 'events'
  | 'membership_requests'
  | 'payments'
  | 'skaters'
  | 'transfers';

/** Refuses the repeat of a create request. Call it before any other rule, which the first request may break. */
export async function assertNotCreated(database: Queryable, tableName: TableName, id: string): Promise<void> {
  const statement = prepareStatement(sql`SELECT FROM ${raw(tableName)} WHERE id = ${id}`);
  if (await queryOptionalRow(database, statement)) throw new RequestError('already_created');
}
