import type { Pool, PoolClient } from 'pg';

import { isDatabaseUnavailable } from './connectionErrors.js';
import { retryOnLockTimeout } from './lockRetry.js';

/**
 * `runStatements` awaits each statement before it sends the next, which keeps the lock order readable. It runs
 * again after a lock timeout, so it must have no effect outside the transaction.
 */
export function runInTransaction<Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return retryOnLockTimeout(async () => {
    const client = await pool.connect();
    let shouldDiscardConnection = false;
    try {
      await client.query('BEGIN');
      const result = await runStatements(client);
      await client.query('COMMIT');
      return result;
    } catch (error) {
      // A connection to a demoted primary stays read-only, while a new one can reach its successor.
      shouldDiscardConnection = isDatabaseUnavailable(error);
      await client.query('ROLLBACK').catch(() => (shouldDiscardConnection = true));
      throw error;
    } finally {
      client.release(shouldDiscardConnection);
    }
  });
}
