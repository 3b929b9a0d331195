import { pool } from '../support/context.js';

export async function countOutboxRows(): Promise<number> {
  const { rows } = await pool.query('SELECT count(*) FROM notification_outbox');
  return rows[0].count;
}
