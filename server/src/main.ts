import { findDatabaseMismatch } from './app/findDatabaseMismatch.js';
import { startServer } from './app/startServer.js';
import { exitWithError } from './cli/exitWithError.js';
import { readConfigurationOrExit, serverConfigurationSchema } from './configuration.js';
import { createPool } from './database/pool.js';
import type { Queryable } from './database/query.js';
import { pingDatabase } from './features/system/queries.js';
import { createCodeSender } from './integrations/codeSender.js';
import { createGateway, type Gateway } from './integrations/gateway.js';
import { createMailSender } from './integrations/mailSender.js';
import { createPaymentProvider } from './integrations/paymentProvider.js';
import { createPushSender } from './integrations/pushSender.js';
import { createLogger } from './logger.js';
import { deriveSecretKeys } from './security/secretKeys.js';
import { systemClock } from './time/clock.js';

// Longer than the wait for requests in progress. A job that is interrupted continues when its lease ends.
const EXIT_TIMEOUT_MS = 20_000;

const configuration = readConfigurationOrExit(serverConfigurationSchema);

function createOptionalGateway(url: string | undefined): Gateway | null {
  return url && configuration.GATEWAY_SECRET ? createGateway(url, configuration.GATEWAY_SECRET) : null;
}

const secretKeys = deriveSecretKeys(configuration.SECRET_KEY);
let isDatabaseVerified = false;

async function verifyConnection(client: Queryable): Promise<void> {
  if (isDatabaseVerified) return;
  const mismatch = await findDatabaseMismatch(client, secretKeys);
  if (mismatch) exitWithError(mismatch);
  isDatabaseVerified = true;
}

const logger = createLogger();
const pool = createPool(configuration.DATABASE_URL, logger, { verifyConnection });

// The server also starts without a reachable database. Its first connection is then verified before any use.
await pingDatabase(pool).catch((error: unknown) => logger.warn({ err: error }, 'Database is unreachable'));

const mailOptions = { smtpUrl: configuration.SMTP_URL, mailFrom: configuration.MAIL_FROM };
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
      smsDailyLimit: configuration.SMS_DAILY_LIMIT,
      secretKeys,
    },
    codeSender: createCodeSender({
      ...mailOptions,
      smsGateway: createOptionalGateway(configuration.SMS_GATEWAY_URL),
    }),
    mailSender: createMailSender(mailOptions),
    pushSender: pushGateway && createPushSender(pushGateway),
    paymentProvider: paymentGateway && createPaymentProvider(paymentGateway),
  },
  { port: configuration.PORT },
);
logger.info({ port: server.port }, 'Server listening');

async function shutDownServer(): Promise<void> {
  setTimeout(
    () => exitWithError(`Shutdown did not finish in ${EXIT_TIMEOUT_MS} ms`),
    EXIT_TIMEOUT_MS,
  ).unref();
  await server.stop();
  await pool.end();
  logger.info('Server stopped');
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void shutDownServer());
