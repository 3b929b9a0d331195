import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { CodeSender } from './integrations/codeSender.js';
import type { PaymentProvider } from './integrations/paymentProvider.js';
import type { PushSender } from './integrations/pushSender.js';
import type { SecretKeys } from './security/secretKeys.js';
import type { Clock } from './time/clock.js';

export type Settings = {
  publicUrl: string;
  associationName: string;
  supportContact: string;
  trustedProxyCount: number;
  secretKeys: SecretKeys;
};

export type Dependencies = {
  pool: Pool;
  logger: Logger;
  clock: Clock;
  settings: Settings;
  codeSender: CodeSender;
  /** `null` turns push off; the inbox and live updates still work. */
  pushSender: PushSender | null;
  /** `null` turns payments off; an event with a fee cannot be published. */
  paymentProvider: PaymentProvider | null;
};
