/** A server instance on an existing database. Arguments: the database URL, and the URL of a push gateway. */
import { pino } from 'pino';

import { createDevelopmentSettings, createFakeProviders } from '../../dev/fakeDependencies.js';
import { startServer } from '../../src/app/startServer.js';
import { createPool } from '../../src/database/pool.js';
import { createGateway } from '../../src/integrations/gateway.js';
import { createPushSender } from '../../src/integrations/pushSender.js';
import { createTestClock } from '../support/testClock.js';

const [databaseUrl, pushGatewayUrl] = process.argv.slice(2);
const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' }, process.stderr);

const server = await startServer(
  {
    pool: createPool(databaseUrl, logger),
    logger,
    clock: createTestClock(),
    settings: createDevelopmentSettings('http://localhost'),
    ...createFakeProviders(logger),
    pushSender: pushGatewayUrl
      ? createPushSender(createGateway(pushGatewayUrl, btoa('secret'), 60_000))
      : null,
  },
  { port: 0 },
);
process.send!(server.port);
process.once('disconnect', () => process.exit());
