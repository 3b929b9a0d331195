import { fileTypeFromBuffer } from 'file-type';
import pLimit from 'p-limit';
import sharp, { type Metadata, type SharpOptions } from 'sharp';

import { RequestError } from '../../http/RequestError.js';

export const PDF_CONTENT_TYPE = 'application/pdf';
// PDF readers look for the header in this many leading bytes.
const PDF_HEADER_RANGE_BYTES = 1024;
// sharp also decodes SVG and other formats, so the type is checked before it sees the content.
const IMAGE_CONTENT_TYPES = ['image/jpeg', 'image/png'];

const MAX_MEGAPIXELS = 25;
// libvips buffers hundreds of whole rows.
const MAX_EDGE_PIXELS = 16_384;
// An interlaced PNG or a progressive JPEG is decoded whole, however small its file.
const MAX_DECODED_MEGABYTES = 60;
const MAX_QUEUED_CONVERSION_COUNT = 32;
// Some Samsung phones write JPEGs that decode correctly with a warning. The size limit is checked here, to name it.
const DECODER_OPTIONS: SharpOptions = { failOn: 'error', limitInputPixels: false };

// One at a time bounds the memory, and leaves libuv's other threads to DNS lookups.
const limitConversions = pLimit(1);
// libvips would keep decoded images, and none is converted twice.
sharp.cache(false);

export async function detectContentType(content: Buffer): Promise<string | undefined> {
  const fileType = await fileTypeFromBuffer(content);
  if (fileType) return fileType.mime;
  return content.subarray(0, PDF_HEADER_RANGE_BYTES).includes('%PDF-') ? PDF_CONTENT_TYPE : undefined;
}

export function isImageContentType(contentType: string | undefined): boolean {
  return contentType !== undefined && IMAGE_CONTENT_TYPES.includes(contentType);
}

/** Returns an upright JPEG without metadata, whose longer edge is at most `maxEdgePixels`. */
export async function convertToJpeg(content: Buffer, maxEdgePixels: number): Promise<Buffer> {
  if (!isImageContentType(await detectContentType(content))) refuseImage();

  const image = sharp(content, DECODER_OPTIONS);
  assertWithinSizeLimit(await image.metadata().catch(refuseImage));
  if (limitConversions.pendingCount >= MAX_QUEUED_CONVERSION_COUNT) {
    throw new RequestError('service_unavailable');
  }

  return limitConversions(() =>
    image
      .autoOrient()
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      // Optimized coding would buffer the whole image to save a few percent.
      .jpeg({ optimiseCoding: false })
      .toBuffer()
      .catch(refuseImage),
  );
}

function refuseImage(): never {
  throw new RequestError('image_unreadable');
}

function assertWithinSizeLimit(metadata: Metadata): void {
  const { width, height } = metadata;
  const limit = getMaxMegapixels(metadata);
  if (width * height > limit * 1_000_000)
    throw new RequestError('image_too_large', { parameters: { limit } });
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    throw new RequestError('image_too_long', { parameters: { limit: MAX_EDGE_PIXELS } });
  }
}

function getMaxMegapixels({ format, isProgressive, chromaSubsampling, channels, depth }: Metadata): number {
  if (!isProgressive) return MAX_MEGAPIXELS;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? channels / 2 : channels;
  // libjpeg keeps each sample as a 16-bit coefficient.
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return Math.min(MAX_MEGAPIXELS, Math.floor(MAX_DECODED_MEGABYTES / samplesPerPixel / bytesPerSample));
}
