import { expect, it } from 'vitest';

import { findDatabaseMismatch } from '../../src/app/findDatabaseMismatch.js';
import { encryptText } from '../../src/security/encryption.js';
import { deriveSecretKeys } from '../../src/security/secretKeys.js';
import { dependencies, pool } from '../support/context.js';
import { createSkater, createUser } from '../support/factories/index.js';
import { getBody, parentClient, SKATER_ID } from './releasedDatabase.js';

const { secretKeys } = dependencies.settings;
const WRONG_KEYS = deriveSecretKeys('f'.repeat(64));

const deleteIdNumbers = () => pool.query('UPDATE skaters SET encrypted_id_number = NULL');

function storeIdNumberUnderWrongKey() {
  const encryptedIdNumber = encryptText(WRONG_KEYS.idNumber, '1111 2222 3333');
  return pool.query('UPDATE skaters SET encrypted_id_number = $1 WHERE id = $2', [
    encryptedIdNumber,
    SKATER_ID,
  ]);
}

it('refuses a key that does not decrypt the stored ID numbers, and then accepts the right one', async () => {
  expect(await findDatabaseMismatch(pool, WRONG_KEYS)).toContain('SECRET_KEY');
  expect(await findDatabaseMismatch(pool, secretKeys)).toBeUndefined();
});

it('keeps the first key of a database without ID numbers', async () => {
  await deleteIdNumbers();

  expect(await findDatabaseMismatch(pool, secretKeys)).toBeUndefined();
  expect(await findDatabaseMismatch(pool, WRONG_KEYS)).toContain('SECRET_KEY');
});

it('accepts one of two instances that start at once with different keys', async () => {
  await deleteIdNumbers();

  const mismatches = await Promise.all(
    [secretKeys, WRONG_KEYS].map((keys) => findDatabaseMismatch(pool, keys)),
  );

  expect(mismatches.filter(Boolean)).toHaveLength(1);
});

it('accepts the key of most ID numbers when one was stored under another', async () => {
  const owner = await createUser();
  for (const idNumber of ['4444 5555', '6666 7777']) await createSkater(owner, { idNumber });
  await storeIdNumberUnderWrongKey();

  expect(await findDatabaseMismatch(pool, WRONG_KEYS)).toContain('SECRET_KEY');
  expect(await findDatabaseMismatch(pool, secretKeys)).toBeUndefined();
});

it('opens a profile whose ID number was stored under another key', async () => {
  await storeIdNumberUnderWrongKey();

  expect(await getBody(parentClient, `/skaters/${SKATER_ID}`)).toMatchObject({ idNumber: null });
});
