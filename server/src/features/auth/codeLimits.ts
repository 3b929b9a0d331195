import type { Settings } from '../../dependencies.js';
import { isEmail } from '../../http/contactFields.js';
import { computeHmac } from '../../security/secretKeys.js';
import { buildRateLimit, type RateLimit } from './rateLimits.js';

/** `clientAddress` is from `getClientAddress`. */
export type Requester = { contact: string; clientAddress: string };

export function buildSendLimits(settings: Settings, requester: Requester): RateLimit[] {
  const { contactHash, addressHash, requesterHash } = hashRequester(settings, requester);
  const smsAddressLimit = buildRateLimit('smsPerAddress', addressHash);
  const smsTotalLimit = {
    ...smsAddressLimit,
    name: 'smsTotal',
    subject: 'sms',
    maxHitCount: settings.smsDailyLimit,
  };
  return [
    buildRateLimit('resend', requesterHash),
    buildRateLimit('sendPerRequester', requesterHash),
    buildRateLimit('sendPerContact', contactHash),
    buildRateLimit('sendPerAddress', addressHash),
    ...(isEmail(requester.contact) ? [] : [smsAddressLimit, smsTotalLimit]),
  ];
}

export function buildWrongCodeLimits(settings: Settings, requester: Requester): RateLimit[] {
  const { contactHash, addressHash, requesterHash } = hashRequester(settings, requester);
  return [
    buildRateLimit('wrongCodeBurst', requesterHash),
    buildRateLimit('wrongCodePerRequester', requesterHash),
    buildRateLimit('wrongCodePerContact', contactHash),
    buildRateLimit('wrongCodePerAddress', addressHash),
  ];
}

function hashRequester(
  { secretKeys }: Settings,
  { contact, clientAddress }: Requester,
): Record<'contactHash' | 'addressHash' | 'requesterHash', string> {
  return {
    contactHash: computeHmac(secretKeys.verification, contact),
    addressHash: computeHmac(secretKeys.verification, clientAddress),
    requesterHash: computeHmac(secretKeys.verification, `${contact} at ${clientAddress}`),
  };
}
