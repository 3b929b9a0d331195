import sql from 'sql-template-tag';

import { executeStatement, type Queryable } from '../../database/query.js';

export async function pingDatabase(database: Queryable): Promise<void> {
  await executeStatement(database, sql`SELECT`);
}
