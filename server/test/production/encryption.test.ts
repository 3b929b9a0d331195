import { expect, it } from 'vitest';

import { decryptText, encryptText } from '../../src/security/encryption.js';
import { deriveSecretKeys } from '../../src/security/secretKeys.js';

it('names SECRET_KEY when a text was encrypted under another one', () => {
  const encryptedText = encryptText(deriveSecretKeys('a'.repeat(64)).idNumber, '1234 5678 9012');

  expect(() => decryptText(deriveSecretKeys('b'.repeat(64)).idNumber, encryptedText)).toThrow('SECRET_KEY');
});
