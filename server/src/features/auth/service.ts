import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies, Settings } from '../../dependencies.js';
import { isEmail } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import { isDeliveryUncertain } from '../../integrations/codeSender.js';
import type { Language } from '../../locales/language.js';
import { computeHmac } from '../../security/secretKeys.js';
import { findOrInsertUser, getUser, updateUser } from '../users/queries.js';
import { buildSendLimits, buildWrongCodeLimits, type Requester } from './codeLimits.js';
import { deleteCode, deleteCodesOnMatch, type HashedCode, insertCode } from './codeQueries.js';
import { deleteRateLimitHits, insertRateLimitHits } from './rateLimitQueries.js';
import { assertWithinRateLimits, consumeRateLimits, RATE_LIMITS } from './rateLimits.js';
import type { CodeVerification, SentCode, SignInResult } from './schemas.js';
import { deleteSession, deleteUserSessions } from './sessionQueries.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MINUTES = 10;

export async function sendCode(
  { pool, clock, logger, settings, codeSender }: Dependencies,
  request: Requester & { language: Language },
): Promise<SentCode> {
  const { contact, language } = request;
  if (!isEmail(contact) && !codeSender.isSmsEnabled)
    throw new RequestError('sms_unavailable', { field: 'contact' });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const hashedCode = hashCode(settings, { contact, code });
  const hits = await runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    await insertCode(client, hashedCode, addMinutes(now, CODE_LIFETIME_MINUTES));
    return consumeRateLimits(client, buildSendLimits(settings, request), now);
  });

  try {
    await codeSender.send({ contact, code, language });
  } catch (error) {
    // An SMTP error's message can quote the recipient, so only its name and code are logged.
    const { name: errorName, code: errorCode } = error as NodeJS.ErrnoException;
    logger.error({ errorName, errorCode }, 'Code delivery failed');
    if (isDeliveryUncertain(error)) {
      await deleteRateLimitHits(
        pool,
        hits.filter((hit) => hit.name === 'resend'),
      );
    } else {
      // A code that counts against no limit must not stay valid, since each one makes a guess likelier to match.
      await deleteCode(pool, hashedCode);
      await deleteRateLimitHits(pool, hits);
    }
    throw new RequestError('code_not_sent');
  }
  return { contact, resendAfterSeconds: RATE_LIMITS.resend.windowSeconds };
}

/** Deletes the contact's codes, or throws `code_incorrect` after counting the wrong attempt. */
export async function consumeCode(
  { pool, clock, settings }: Dependencies,
  verification: CodeVerification & Requester,
): Promise<void> {
  const limits = buildWrongCodeLimits(settings, verification);

  // The error is thrown after the commit, so that the wrong attempt stays counted.
  const isCodeCorrect = await runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    await assertWithinRateLimits(client, limits, now);
    const hasMatched = await deleteCodesOnMatch(client, hashCode(settings, verification), now);
    if (!hasMatched) await insertRateLimitHits(client, limits, now);
    return hasMatched;
  });
  if (!isCodeCorrect) throw new RequestError('code_incorrect', { field: 'code' });
}

export async function signIn(
  dependencies: Dependencies,
  verification: CodeVerification & Requester,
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
