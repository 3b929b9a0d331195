import { databaseConfigurationSchema, readConfigurationOrExit } from '../configuration.js';
import { createPool } from '../database/pool.js';
import { skipIssuedNumbers } from '../features/system/restore.js';
import { createLogger } from '../logger.js';
import { exitWithWriteError } from './exitWithError.js';

const { DATABASE_URL } = readConfigurationOrExit(databaseConfigurationSchema);
const pool = createPool(DATABASE_URL, createLogger());
const { nextRegistrationNumber, eventCount } = await skipIssuedNumbers(pool).catch(exitWithWriteError);
await pool.end();
console.log(
  `Registration numbers continue at ${nextRegistrationNumber}. Events with skipped chest numbers: ${eventCount}.`,
);
