import { listPendingMigrations } from '../database/migrations.js';
import type { Queryable } from '../database/query.js';
import { claimSecretKey } from '../features/system/secretKeyCheck.js';
import type { SecretKeys } from '../security/secretKeys.js';

/** Returns the reason why the server must not run on `database`, or `undefined` when there is none. */
export async function findDatabaseMismatch(
  database: Queryable,
  secretKeys: SecretKeys,
): Promise<string | undefined> {
  const pendingMigrations = await listPendingMigrations(database);
  if (pendingMigrations.length > 0) {
    return `Pending migrations: ${pendingMigrations.join(', ')}. Run "npm run migrate" first.`;
  }
  if (!(await claimSecretKey(database, secretKeys))) {
    return 'Invalid configuration: SECRET_KEY: is not the key of the database at DATABASE_URL';
  }
  return undefined;
}
