import pLimit from 'p-limit';
import type { Pool, PoolClient } from 'pg';

import { runInTransaction } from '../../database/transaction.js';

const runExclusively = pLimit(1);

/** Queues the imports of this process, because a large one holds its lock for longer than another retries. */
export function runImportTransaction<Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runExclusively(() => runInTransaction(pool, runStatements));
}
