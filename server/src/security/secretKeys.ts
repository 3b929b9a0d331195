import { createHmac, hkdfSync } from 'node:crypto';

export type SecretKeys = { verification: Buffer; fileUrl: Buffer; idNumber: Buffer; fingerprint: Buffer };

const KEY_LENGTH_BYTES = 32;

/** Derives one independent key per purpose from `secretKey` (64 hex digits). */
export function deriveSecretKeys(secretKey: string): SecretKeys {
  const deriveKey = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', Buffer.from(secretKey, 'hex'), '', purpose, KEY_LENGTH_BYTES));

  return {
    verification: deriveKey('verification'),
    fileUrl: deriveKey('file-url'),
    idNumber: deriveKey('id-number'),
    fingerprint: deriveKey('fingerprint'),
  };
}

export function computeHmac(key: Buffer, message: string): string {
  return createHmac('sha256', key).update(message).digest('base64url');
}
