import { databaseConfigurationSchema, readConfigurationOrExit } from '../configuration.js';
import { applyMigrations } from '../database/migrations.js';

const { DATABASE_URL } = readConfigurationOrExit(databaseConfigurationSchema);
const migrationNames = await applyMigrations(DATABASE_URL);
console.log(
  migrationNames.length > 0 ? `Applied: ${migrationNames.join(', ')}` : 'The database is up to date.',
);
