import type { Logger } from 'pino';

import type { DatabasePool } from './database/pool.js';
import type { CodeSender } from './integrations/codeSender.js';
import type { MailSender } from './integrations/mailSender.js';
import type { PaymentProvider } from './integrations/paymentProvider.js';
import type { PushSender } from './integrations/pushSender.js';
import type { SecretKeys } from './security/secretKeys.js';
import type { Clock } from './time/clock.js';

export type Settings = {
  publicUrl: string;
  associationName: string;
  supportContact: string;
  trustedProxyCount: number;
  /** The most sign-in codes that are sent by SMS in any 24 hours. */
  smsDailyLimit: number;
  secretKeys: SecretKeys;
};

export type Dependencies = {
  pool: DatabasePool;
  logger: Logger;
  clock: Clock;
  settings: Settings;
  codeSender: CodeSender;
  mailSender: MailSender;
  /** `null` turns push off; the inbox and live updates still work. */
  pushSender: PushSender | null;
  /** `null` turns payments off; an event with a fee cannot be published. */
  paymentProvider: PaymentProvider | null;
};
