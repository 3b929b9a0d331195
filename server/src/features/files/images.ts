import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { RequestError } from '../../http/RequestError.js';

const MAX_MEGAPIXELS = 25;
// sharp also decodes SVG and other formats, so the type is checked before it sees the content.
const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png'];

export async function detectContentType(content: Buffer): Promise<string | undefined> {
  return (await fileTypeFromBuffer(content))?.mime;
}

export function isImageContentType(contentType: string | undefined): boolean {
  return contentType !== undefined && IMAGE_CONTENT_TYPES.includes(contentType);
}

/** Returns an upright JPEG without metadata, whose longer edge is at most `maxEdgePixels`. */
export async function convertToJpeg(content: Buffer, maxEdgePixels: number): Promise<Buffer> {
  if (!isImageContentType(await detectContentType(content))) throw new RequestError('image_unreadable');

  const refuseImage = (): never => {
    throw new RequestError('image_unreadable');
  };
  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata().catch(refuseImage);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new RequestError('image_too_large', { parameters: { limit: MAX_MEGAPIXELS } });
  }

  return sharp(content)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseImage);
}
