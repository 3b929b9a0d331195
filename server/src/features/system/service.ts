import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { pingDatabase } from './queries.js';
import type { Health, PublicConfig } from './schemas.js';

export async function readHealth({ pool, logger }: Dependencies): Promise<Health> {
  await pingDatabase(pool).catch((error: unknown) => {
    logger.warn({ err: error }, 'Health check failed');
    throw new RequestError('service_unavailable');
  });
  return { status: 'ok' };
}

export function readPublicConfig({
  settings,
  codeSender,
  pushSender,
  paymentProvider,
}: Dependencies): PublicConfig {
  return {
    associationName: settings.associationName,
    supportContact: settings.supportContact,
    isSmsEnabled: codeSender.isSmsEnabled,
    isPushEnabled: pushSender !== null,
    isPaymentEnabled: paymentProvider !== null,
  };
}
