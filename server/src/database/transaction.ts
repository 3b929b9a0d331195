import type { Pool, PoolClient } from 'pg';

/**
 * Statements that `runStatements` starts together, as in `Promise.all`, take one round trip and run in that order.
 * Each member must send its statements before its first `await`, so that none can follow a rollback.
 */
export async function runInTransaction<Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
