import { pool } from './context.js';

/** Returns the types of the user's inbox rows, in alphabetical order. */
export async function listNotificationTypes(user: { id: string }): Promise<string[]> {
  const { rows } = await pool.query('SELECT type FROM notifications WHERE user_id = $1 ORDER BY type', [
    user.id,
  ]);
  return rows.map((row) => row.type);
}
