import { databaseConfigurationSchema, readConfigurationOrExit } from '../configuration.js';
import { createPool } from '../database/pool.js';
import { skipIssuedNumbers } from '../features/system/restore.js';
import { createLogger } from '../logger.js';
import { exitWithWriteError } from './exitWithError.js';

const { DATABASE_URL } = readConfigurationOrExit(databaseConfigurationSchema);
const pool = createPool(DATABASE_URL, createLogger());
await skipIssuedNumbers(pool).catch(exitWithWriteError);
await pool.end();
console.log('Registration, receipt and chest numbers now continue past those issued after the dump.');
