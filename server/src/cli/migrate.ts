import { databaseConfigurationSchema, readConfigurationOrExit } from '../configuration.js';
import { isLockTimeout } from '../database/connectionErrors.js';
import { applyMigrations } from '../database/migrations.js';
import { exitWithError } from './exitWithError.js';

const { DATABASE_URL } = readConfigurationOrExit(databaseConfigurationSchema);
const migrationNames = await applyMigrations(DATABASE_URL).catch((error: NodeJS.ErrnoException) =>
  exitWithError(
    isLockTimeout(error)
      ? 'Cannot migrate: another session, such as pg_dump, holds a table lock. Nothing was changed. Run it again when that session has ended.'
      : `Cannot migrate the database at DATABASE_URL (${error.message || error.code}).`,
  ),
);
console.log(
  migrationNames.length > 0 ? `Applied: ${migrationNames.join(', ')}` : 'The database is up to date.',
);
