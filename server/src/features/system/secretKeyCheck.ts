import type { Queryable } from '../../database/query.js';
import { isDecryptable } from '../../security/encryption.js';
import { computeHmac, type SecretKeys } from '../../security/secretKeys.js';
import { findKeyFingerprint, insertKeyFingerprint, listEncryptedIdNumbers } from './queries.js';

/**
 * Returns whether `secretKeys` are those of the database. A database without a fingerprint adopts them, unless its
 * ID numbers were encrypted under other keys.
 */
export async function claimSecretKey(database: Queryable, secretKeys: SecretKeys): Promise<boolean> {
  const fingerprint = computeHmac(secretKeys.fingerprint, 'SECRET_KEY');
  if (!(await findKeyFingerprint(database)) && (await canDecryptIdNumbers(database, secretKeys))) {
    await insertKeyFingerprint(database, fingerprint);
  }
  return (await findKeyFingerprint(database)) === fingerprint;
}

/** Version 1.0.0 ran under any key, so a minority of the ID numbers can be encrypted under a wrong one. */
async function canDecryptIdNumbers(database: Queryable, { idNumber }: SecretKeys): Promise<boolean> {
  const encryptedIdNumbers = await listEncryptedIdNumbers(database);
  const decryptableCount = encryptedIdNumbers.filter((value) => isDecryptable(idNumber, value)).length;
  return decryptableCount >= encryptedIdNumbers.length / 2;
}
