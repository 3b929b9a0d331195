import sharp from 'sharp';
import { expect, it } from 'vitest';

import { convertToJpeg } from '../../src/features/files/images.js';
import { RequestError } from '../../src/http/RequestError.js';
import { createClient, downloadFile } from '../support/api.js';
import { buildPdf, createStateAdmin, createUser } from '../support/factories/index.js';
import { createImage } from '../support/images.js';

const MAX_BYTE_COUNT = 10 * 1024 * 1024;

async function uploadFile(
  content: Buffer,
  { uploader, name = 'Rules' }: { uploader?: { token: string }; name?: string } = {},
) {
  return createClient(uploader ?? (await createStateAdmin()))
    .post('/files')
    .query({ name })
    .type('application/octet-stream')
    .send(content);
}

async function uploadAndDownload(content: Buffer): Promise<Buffer> {
  const { url } = (await uploadFile(content)).body;
  return (await downloadFile(url).responseType('blob')).body;
}

it('describes an uploaded PDF', async () => {
  const response = await uploadFile(buildPdf());

  expect(response.body).toMatchObject({ name: 'Rules', type: 'pdf', byteCount: buildPdf().length });
});

it('stores a PDF unchanged', async () => {
  expect(await uploadAndDownload(buildPdf())).toEqual(buildPdf());
});

it.each([
  ['a line feed', '\n'],
  ['a byte order mark', '\uFEFF'],
])('accepts a PDF with %s before its header', async (_prefixName, prefix) => {
  const response = await uploadFile(Buffer.concat([Buffer.from(prefix), buildPdf()]));

  expect(response.body.type).toBe('pdf');
});

it('accepts a JPEG that decodes with a warning', async () => {
  const image = await createImage().jpeg().toBuffer();
  // Some Samsung phones write 0 for the scan header's last coefficient index, which must be 63.
  image[image.indexOf('ffda', 0, 'hex') + 12] = 0;
  await expect(sharp(image).toBuffer()).rejects.toThrow('Invalid SOS parameters');

  expect((await uploadFile(image)).body.type).toBe('image');
});

it('refuses a truncated JPEG', async () => {
  const image = await createImage(800, 800).jpeg().toBuffer();

  expect((await uploadFile(image.subarray(0, image.length / 2))).body.code).toBe('image_unreadable');
});

it.each(['jpeg', 'png'] as const)('accepts a %s image', async (format) => {
  const response = await uploadFile(await createImage().toFormat(format).toBuffer());

  expect(response.body.type).toBe('image');
});

it('names a PNG after the JPEG that it is stored as', async () => {
  const response = await uploadFile(await createImage().png().toBuffer(), { name: 'Screenshot.PNG' });

  expect(response.body.name).toBe('Screenshot.jpg');
});

it('stores a photographed page upright and without metadata', async () => {
  const photo = await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height, exif } = await sharp(await uploadAndDownload(photo)).metadata();

  expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
});

it('scales a page down to 2,600 pixels', async () => {
  const photo = await createImage(5200, 100).jpeg().toBuffer();

  expect(await sharp(await uploadAndDownload(photo)).metadata()).toMatchObject({ width: 2600, height: 50 });
});

it.each([
  ['an empty body', async () => Buffer.alloc(0)],
  ['HTML', async () => Buffer.from('<html><body>Rules</body></html>')],
  ['SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['GIF', () => createImage().gif().toBuffer()],
])('refuses %s', async (_typeName, createContent) => {
  const response = await uploadFile(await createContent());

  expect(response.body.code).toBe('attachment_type_unsupported');
});

it.each([12, 60])('refuses a PNG that is truncated to %i bytes', async (byteCount) => {
  const image = await createImage().png().toBuffer();

  const response = await uploadFile(image.subarray(0, byteCount));

  expect(response.status).toBe(400);
});

it('refuses a small image file with huge pixel dimensions', async () => {
  const image = await createImage(6000, 6000).png().toBuffer();
  expect(image.length).toBeLessThan(500 * 1024);

  const response = await uploadFile(image);

  expect(response.body).toEqual({
    code: 'image_too_large',
    message: 'This picture is too large. The limit is 25 megapixels.',
  });
});

it('has a lower pixel limit for a 16-bit interlaced PNG', async () => {
  const image = createImage(2700, 2700).ensureAlpha().toColourspace('rgb16').png({ progressive: true });

  const response = await uploadFile(await image.toBuffer());

  expect(response.body.message).toBe('This picture is too large. The limit is 7 megapixels.');
});

it('accepts a progressive JPEG of 12 megapixels', async () => {
  const response = await uploadFile(await createImage(4000, 3000).jpeg({ progressive: true }).toBuffer());

  expect(response.body.type).toBe('image');
});

it('refuses an image with few pixels in very long rows', async () => {
  const response = await uploadFile(await createImage(20_000, 2).png().toBuffer());

  expect(response.body.code).toBe('image_too_long');
});

it('refuses the conversions that exceed its queue', async () => {
  const image = await createImage(1000, 1000).png().toBuffer();

  const results = await Promise.allSettled(Array.from({ length: 100 }, () => convertToJpeg(image, 10)));

  expect(results[0].status).toBe('fulfilled');
  expect(results).toContainEqual({ status: 'rejected', reason: new RequestError('service_unavailable') });
});

it('accepts a file of 10 MB', async () => {
  const response = await uploadFile(Buffer.concat([buildPdf()], MAX_BYTE_COUNT));

  expect(response.body.byteCount).toBe(MAX_BYTE_COUNT);
});

it('names the limit of a larger file', async () => {
  const response = await uploadFile(Buffer.concat([buildPdf()], MAX_BYTE_COUNT + 1));

  expect(response.status).toBe(413);
  expect(response.body.message).toContain('10 MB');
});

it('refuses a parent', async () => {
  const response = await uploadFile(buildPdf(), { uploader: await createUser() });

  expect(response.status).toBe(403);
});
