import { networkInterfaces } from 'node:os';

import { pino } from 'pino';
import pinoPretty from 'pino-pretty';

import { startServer } from '../src/app/startServer.js';
import { applyMigrations } from '../src/database/migrations.js';
import { createPool } from '../src/database/pool.js';
import { systemClock } from '../src/time/clock.js';
import { createDatabaseIfMissing, getDevelopmentDatabaseUrl } from './database.js';
import { createDevelopmentSettings, createFakeProviders, type FakeDependencies } from './fakeDependencies.js';
import { createDevelopmentMiddleware } from './middleware.js';
import { seedEmptyDatabase } from './seed/index.js';
import { TEST_LOGINS } from './seed/testLogins.js';

const port = Number(process.env.PORT ?? 3000);
const databaseUrl = getDevelopmentDatabaseUrl();
const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find((networkInterface) => networkInterface?.family === 'IPv4' && !networkInterface.internal);
const publicUrl = `http://${lanInterface?.address ?? 'localhost'}:${port}`;

await createDatabaseIfMissing(databaseUrl).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
await applyMigrations(databaseUrl);

const logStream = pinoPretty({ ignore: 'pid,hostname', singleLine: true });
// Request lines are logged at level info and would far outnumber the sign-in codes, which get their own logger.
const logger = pino({ level: 'warn' }, logStream);
const dependencies: FakeDependencies = {
  pool: createPool(databaseUrl, logger),
  logger,
  clock: systemClock,
  settings: createDevelopmentSettings(publicUrl),
  ...createFakeProviders(pino(logStream)),
};

await seedEmptyDatabase(dependencies);
await startServer(dependencies, { port, middleware: createDevelopmentMiddleware(dependencies) });

console.log(`Server listening on ${publicUrl}. Sign in with one of these numbers; the code is printed here.`);
console.table(TEST_LOGINS);
