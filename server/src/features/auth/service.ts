import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { lockName } from '../../database/locks.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies, Settings } from '../../dependencies.js';
import { isEmail } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import type { Language } from '../../locales/language.js';
import { computeHmac } from '../../security/secretKeys.js';
import { findOrInsertUser, getUser, updateUser } from '../users/queries.js';
import { deleteCodesOnMatch, type HashedCode, insertCode } from './codeQueries.js';
import { deleteRateLimitHit } from './rateLimitQueries.js';
import { assertWithinRateLimit, RATE_LIMITS, type RateLimit, recordRateLimitHit } from './rateLimits.js';
import type { CodeVerification, SentCode, SignInResult } from './schemas.js';
import { deleteSession, deleteUserSessions } from './sessionQueries.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;

type CodeRequest = { contact: string; language: Language; clientAddress: string };

export async function sendCode(
  { pool, clock, logger, settings, codeSender }: Dependencies,
  { contact, language, clientAddress }: CodeRequest,
): Promise<SentCode> {
  if (!isEmail(contact) && !codeSender.isSmsEnabled)
    throw new RequestError('sms_unavailable', { field: 'contact' });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hashedCode = hashCode(settings, { contact, code });
  const addressHash = computeHmac(settings.secretKeys.verification, clientAddress);
  const hourlyLimits: RateLimit[] = [
    { name: 'sendPerContact', subjectHash: hashedCode.contactHash },
    { name: 'sendPerAddress', subjectHash: addressHash },
  ];
  const resendLimit: RateLimit = { name: 'resend', subjectHash: hashedCode.contactHash };

  const resendHitId = await runInTransaction(pool, async (client) => {
    await lockName(client, hashedCode.contactHash);
    const now = clock.getCurrentTime();
    for (const limit of [...hourlyLimits, resendLimit]) await assertWithinRateLimit(client, limit, now);
    for (const limit of hourlyLimits) await recordRateLimitHit(client, limit, now);
    await insertCode(client, hashedCode, addMinutes(now, CODE_LIFETIME_MINUTES));
    return recordRateLimitHit(client, resendLimit, now);
  });

  try {
    await codeSender.send({ contact, code, language });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its name and code are logged.
    const { name: errorName, code: errorCode } = error as NodeJS.ErrnoException;
    logger.error({ errorName, errorCode }, 'Code delivery failed');
    await deleteRateLimitHit(pool, resendHitId);
    throw new RequestError('code_not_sent');
  }
  return { contact, resendAfterSeconds: RATE_LIMITS.resend.windowSeconds };
}

/** Deletes the contact's codes, or throws `code_incorrect` after counting the wrong attempt. */
export async function consumeCode(
  { pool, clock, settings }: Dependencies,
  verification: CodeVerification,
): Promise<void> {
  const hashedCode = hashCode(settings, verification);
  const wrongCodeLimit: RateLimit = { name: 'wrongCode', subjectHash: hashedCode.contactHash };

  // The error is thrown after the commit, so that the wrong attempt stays counted.
  const isCodeCorrect = await runInTransaction(pool, async (client) => {
    await lockName(client, hashedCode.contactHash);
    const now = clock.getCurrentTime();
    await assertWithinRateLimit(client, wrongCodeLimit, now);
    const hasMatched = await deleteCodesOnMatch(client, hashedCode, now);
    if (!hasMatched) await recordRateLimitHit(client, wrongCodeLimit, now);
    return hasMatched;
  });
  if (!isCodeCorrect) throw new RequestError('code_incorrect', { field: 'code' });
}

export async function signIn(
  dependencies: Dependencies,
  verification: CodeVerification,
  language: Language,
): Promise<SignInResult> {
  await consumeCode(dependencies, verification);

  return runInTransaction(dependencies.pool, async (client) => {
    const now = dependencies.clock.getCurrentTime();
    const userId = await findOrInsertUser(client, {
      contact: verification.contact,
      language,
      createdAt: now,
    });
    await updateUser(client, userId, { language });
    return { token: await createSession(client, userId, language, now), user: await getUser(client, userId) };
  });
}

export function signOut({ pool }: Dependencies, user: SessionUser): Promise<void> {
  return deleteSession(pool, user.sessionId);
}

export function signOutEverywhere({ pool }: Dependencies, user: SessionUser): Promise<void> {
  return deleteUserSessions(pool, user.id);
}

function hashCode({ secretKeys }: Settings, { contact, code }: CodeVerification): HashedCode {
  return {
    contactHash: computeHmac(secretKeys.verification, contact),
    codeHash: computeHmac(secretKeys.verification, `${contact} ${code}`),
  };
}
