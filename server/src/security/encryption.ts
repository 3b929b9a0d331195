import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH_BYTES = 12;
const AUTH_TAG_LENGTH_BYTES = 16;

/** Returns the IV, the ciphertext and the authentication tag, concatenated. */
export function encryptText(key: Buffer, text: string): Buffer {
  const iv = randomBytes(IV_LENGTH_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function decryptText(key: Buffer, encryptedText: Buffer): string {
  const decipher = createDecipheriv(ALGORITHM, key, encryptedText.subarray(0, IV_LENGTH_BYTES));
  decipher.setAuthTag(encryptedText.subarray(-AUTH_TAG_LENGTH_BYTES));
  const ciphertext = encryptedText.subarray(IV_LENGTH_BYTES, -AUTH_TAG_LENGTH_BYTES);
  try {
    return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
  } catch (error) {
    throw new Error(
      'Cannot decrypt encryptedText: it is corrupt, or was encrypted under another SECRET_KEY',
      { cause: error },
    );
  }
}

export function isDecryptable(key: Buffer, encryptedText: Buffer): boolean {
  try {
    decryptText(key, encryptedText);
    return true;
  } catch {
    return false;
  }
}
