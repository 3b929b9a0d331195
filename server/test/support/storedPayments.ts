import { pool } from './context.js';

/** Returns the entry's status, and those of its payments and refunds in the order of the attempts. */
export async function getStoredStatuses(entry: { id: string }) {
  const { rows } = await pool.query(
    `SELECT status AS entry,
       ARRAY(SELECT status FROM payments WHERE entry_id = $1 ORDER BY attempt_number) AS payments,
       ARRAY(
         SELECT refunds.status FROM refunds JOIN payments ON payments.id = refunds.payment_id
         WHERE entry_id = $1 ORDER BY attempt_number
       ) AS refunds
     FROM entries WHERE id = $1`,
    [entry.id],
  );
  return rows[0];
}
