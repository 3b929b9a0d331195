/** The holder of a contact may be a stranger, so no response here depends on more than `Claim` until the date is right. */
import type { PoolClient } from 'pg';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { assertBelowSkaterLimit } from '../skaterManagement/service.js';
import { assertGuardianConsent, isMinor } from '../skaters/ageRules.js';
import { lockSkater, lockSkaters } from '../skaters/queries.js';
import { readSkater } from '../skaters/reads.js';
import type { SkaterDetail } from '../skaters/schemas.js';
import { lockActiveUser } from '../users/queries.js';
import {
  type ClaimRow,
  clearClaimContacts,
  clearParentNames,
  incrementWrongDobCount,
  listClaims,
  listClaimsById,
  updateClaimedSkater,
} from './queries.js';
import type { Claim, ClaimBody } from './schemas.js';

const MAX_WRONG_DOB_COUNT = 5;

/** There is one page and no search, because a cursor or a match would disclose the name or date of birth. */
export async function readClaims({ pool }: Dependencies, user: SessionUser): Promise<Page<Claim>> {
  const claims = await listClaims(pool, user.id);
  return {
    items: claims.map(({ id, fullName, clubName }) => ({ id, initials: formatInitials(fullName), clubName })),
    nextCursor: null,
  };
}

/** A repeated request returns the skater again. */
export async function claimSkater(
  dependencies: Dependencies,
  user: SessionUser,
  skaterId: string,
  body: ClaimBody,
): Promise<SkaterDetail> {
  // The refusal of a wrong date is thrown after the commit, which stores its count.
  const refusal = await runInTransaction(dependencies.pool, async (client) => {
    await lockActiveUser(client, user.id);
    if ((await lockSkater(client, skaterId)).ownerUserId === user.id) return undefined;
    const [claim] = await listClaimsById(client, user.id, [skaterId]);
    if (!claim) throw new RequestError('not_found');

    // These precede the comparison and read only the given date, so that they confirm no guess.
    const now = dependencies.clock.getCurrentTime();
    assertGuardianConsent(body, now);
    await assertBelowSkaterLimit(client, user.id);

    if (body.dob !== claim.dob) return recordWrongDob(client, claim, now);
    const guardianConsentAt = isMinor(claim.dob, now) ? now : null;
    await updateClaimedSkater(client, skaterId, { ownerUserId: user.id, guardianConsentAt });
    return undefined;
  });
  if (refusal) throw refusal;
  return readSkater(dependencies, user, skaterId);
}

export function declineClaim(
  { pool, clock }: Dependencies,
  user: SessionUser,
  skaterId: string,
): Promise<void> {
  return runInTransaction(pool, async (client) => {
    await lockSkaters(client, [skaterId]);
    const claims = await listClaimsById(client, user.id, [skaterId]);
    if (claims.length === 0) throw new RequestError('not_found');
    await detachContacts(client, claims, 'claim_declined', clock.getCurrentTime());
  });
}

/** Erases the user's contact and name from those of the locked skaters that are offered to them. */
export async function eraseClaims(
  client: PoolClient,
  userId: string,
  skaterIds: string[],
  now: Date,
): Promise<void> {
  const claims = await listClaimsById(client, userId, skaterIds);
  await clearParentNames(
    client,
    claims.map((claim) => claim.id),
  );
  await detachContacts(client, claims, 'claim_account_deleted', now);
}

async function recordWrongDob(client: PoolClient, claim: ClaimRow, now: Date): Promise<RequestError> {
  const remainingCount = MAX_WRONG_DOB_COUNT - (await incrementWrongDobCount(client, claim.id));
  if (remainingCount > 0) {
    return new RequestError('claim_dob_incorrect', { field: 'dob', parameters: { remainingCount } });
  }
  await detachContacts(client, [claim], 'claim_failed', now);
  return new RequestError('claim_detached', { parameters: { clubName: claim.clubName } });
}

async function detachContacts(
  client: PoolClient,
  claims: ClaimRow[],
  type: 'claim_declined' | 'claim_failed' | 'claim_account_deleted',
  now: Date,
): Promise<void> {
  await clearClaimContacts(
    client,
    claims.map((claim) => claim.id),
  );
  await insertNotifications(
    client,
    claims.map(({ id, clubId }) => ({
      recipient: { approversOfClubId: clubId },
      type,
      targetId: clubId,
      skaterId: id,
      parameters: {},
    })),
    now,
  );
}

/** The first letters of the first and last words: "A. R." for "Ananya S. Rao". A Kannada letter keeps its vowel sign. */
function formatInitials(fullName: string): string {
  const letters = fullName.split(/[\s.]+/).flatMap((word) => /\p{L}\p{M}*/u.exec(word)?.[0] ?? []);
  return letters
    .filter((_letter, index) => index === 0 || index === letters.length - 1)
    .map((letter) => `${letter.toUpperCase()}.`)
    .join(' ');
}
