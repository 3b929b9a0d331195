import { startServer } from './app/startServer.js';
import { exitWithError } from './cli/exitWithError.js';
import { readConfigurationOrExit, serverConfigurationSchema } from './configuration.js';
import { listPendingMigrations } from './database/migrations.js';
import { createPool } from './database/pool.js';
import { createCodeSender } from './integrations/codeSender.js';
import { createGateway, type Gateway } from './integrations/gateway.js';
import { createPaymentProvider } from './integrations/paymentProvider.js';
import { createPushSender } from './integrations/pushSender.js';
import { createLogger } from './logger.js';
import { deriveSecretKeys } from './security/secretKeys.js';
import { systemClock } from './time/clock.js';

const configuration = readConfigurationOrExit(serverConfigurationSchema);

function createOptionalGateway(url: string | undefined): Gateway | null {
  return url && configuration.GATEWAY_SECRET ? createGateway(url, configuration.GATEWAY_SECRET) : null;
}

const logger = createLogger();
const pool = createPool(configuration.DATABASE_URL, logger);

// The server starts without a reachable database, and connects when there is one.
const pendingMigrations = await listPendingMigrations(pool).catch((error: unknown) => {
  logger.warn({ err: error }, 'Cannot check for pending migrations');
  return [];
});
if (pendingMigrations.length > 0) {
  exitWithError(`Pending migrations: ${pendingMigrations.join(', ')}. Run "npm run migrate" first.`);
}

const pushGateway = createOptionalGateway(configuration.PUSH_GATEWAY_URL);
const paymentGateway = createOptionalGateway(configuration.PAYMENT_GATEWAY_URL);

const server = await startServer(
  {
    pool,
    logger,
    clock: systemClock,
    settings: {
      publicUrl: configuration.PUBLIC_URL,
      associationName: configuration.ASSOCIATION_NAME,
      supportContact: configuration.SUPPORT_CONTACT,
      trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
      secretKeys: deriveSecretKeys(configuration.SECRET_KEY),
    },
    codeSender: createCodeSender({
      smtpUrl: configuration.SMTP_URL,
      mailFrom: configuration.MAIL_FROM,
      smsGateway: createOptionalGateway(configuration.SMS_GATEWAY_URL),
    }),
    pushSender: pushGateway && createPushSender(pushGateway),
    paymentProvider: paymentGateway && createPaymentProvider(paymentGateway),
  },
  { port: configuration.PORT },
);
logger.info({ port: server.port }, 'Server listening');

async function shutDownServer(): Promise<void> {
  await server.stop();
  await pool.end();
  logger.info('Server stopped');
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDownServer());
