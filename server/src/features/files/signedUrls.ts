import { timingSafeEqual } from 'node:crypto';

import { getUnixTime } from 'date-fns';

import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { computeHmac } from '../../security/secretKeys.js';
import type { DownloadQuery, FileVariant } from './schemas.js';

// Expiry is rounded to this interval, so that a URL repeats and the app's image cache can match it.
const EXPIRY_INTERVAL_SECONDS = 600;

export type UrlSigner = Pick<Dependencies, 'clock' | 'settings'>;

function computeSignature(
  { settings }: UrlSigner,
  fileId: string,
  variant: FileVariant,
  expires: number,
): string {
  return computeHmac(settings.secretKeys.fileUrl, `${fileId} ${variant} ${expires}`);
}

export function buildFileUrl(signer: UrlSigner, fileId: string, variant: FileVariant): string {
  const intervalIndex = Math.floor(getUnixTime(signer.clock.getCurrentTime()) / EXPIRY_INTERVAL_SECONDS);
  const expires = (intervalIndex + 2) * EXPIRY_INTERVAL_SECONDS;
  const signature = computeSignature(signer, fileId, variant, expires);
  return `${signer.settings.publicUrl}/files/${fileId}?variant=${variant}&expires=${expires}&signature=${signature}`;
}

export function assertValidSignature(
  signer: UrlSigner,
  fileId: string,
  { variant, expires, signature }: DownloadQuery,
): void {
  const expectedSignature = Buffer.from(computeSignature(signer, fileId, variant, expires));
  const actualSignature = Buffer.from(signature);
  if (
    actualSignature.length !== expectedSignature.length ||
    !timingSafeEqual(actualSignature, expectedSignature)
  ) {
    throw new RequestError('forbidden');
  }
  if (expires <= getUnixTime(signer.clock.getCurrentTime())) throw new RequestError('file_url_expired');
}

/** The database row of a response `Item` that shows a skater's thumbnail. */
export type WithPhotoFileId<Item> = Omit<Item, 'thumbnailUrl'> & { photoFileId: string | null };

export function addThumbnailUrl<Row extends { photoFileId: string | null }>(
  signer: UrlSigner,
  { photoFileId, ...fields }: Row,
): Omit<Row, 'photoFileId'> & { thumbnailUrl: string | null } {
  return { ...fields, thumbnailUrl: photoFileId && buildFileUrl(signer, photoFileId, 'thumbnail') };
}
