import { assertAllowed, assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { decryptText, isDecryptable } from '../../security/encryption.js';
import { insertAuditRecords } from '../audit/queries.js';
import { addThumbnailUrl, buildFileUrl } from '../files/signedUrls.js';
import { getSkaterDetail, listSkatersByOwner } from './queries.js';
import type { RevealedIdNumber, Skater, SkaterDetail } from './schemas.js';

/** One page always holds them, because an account has at most 10 skaters. */
export async function readOwnSkaters(dependencies: Dependencies, user: SessionUser): Promise<Page<Skater>> {
  const skaters = await listSkatersByOwner(dependencies.pool, user.id);
  return { items: skaters.map((skater) => addThumbnailUrl(dependencies, skater)), nextCursor: null };
}

export async function readSkater(
  dependencies: Dependencies,
  user: SessionUser,
  skaterId: string,
): Promise<SkaterDetail> {
  const { isVisible, encryptedIdNumber, ...skater } = await getSkaterDetail(
    dependencies.pool,
    user,
    skaterId,
  );
  assertAllowed(isVisible);

  // Version 1.0.0 could store an ID number under a wrong SECRET_KEY. It reads as empty, so its owner can replace it.
  const key = dependencies.settings.secretKeys.idNumber;
  const idNumber =
    encryptedIdNumber && isDecryptable(key, encryptedIdNumber) ? decryptText(key, encryptedIdNumber) : null;
  return {
    ...addThumbnailUrl(dependencies, skater),
    photoUrl: skater.photoFileId && buildFileUrl(dependencies, skater.photoFileId, 'original'),
    idNumber: idNumber && skater.ownerUserId !== user.id ? maskIdNumber(idNumber) : idNumber,
  };
}

export async function revealIdNumber(
  { pool, clock, settings }: Dependencies,
  user: SessionUser,
  skaterId: string,
): Promise<RevealedIdNumber> {
  assertStateAdmin(user);
  const { encryptedIdNumber } = await getSkaterDetail(pool, user, skaterId);
  if (!encryptedIdNumber) throw new RequestError('not_found');

  await insertAuditRecords(pool, {
    actorId: user.id,
    action: 'skater_id_number_viewed',
    targetIds: [skaterId],
    createdAt: clock.getCurrentTime(),
  });
  return { idNumber: decryptText(settings.secretKeys.idNumber, encryptedIdNumber) };
}

function maskIdNumber(idNumber: string): string {
  return `•••• ${idNumber.replace(/[\s\p{P}]/gu, '').slice(-4)}`;
}
