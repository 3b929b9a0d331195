import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createClient, downloadFile } from '../support/api.js';
import { pool } from '../support/context.js';
import { addSkaterPhoto, createMembershipFixture } from '../support/factories/index.js';
import { createImage } from '../support/images.js';

function putPhoto(user, skater, content) {
  return createClient(user).put(`/skaters/${skater.id}/photo`).type('application/octet-stream').send(content);
}

async function downloadImageMetadata(url) {
  return sharp((await downloadFile(url)).body).metadata();
}

it.each(['jpeg', 'png'] as const)('serves an uploaded %s as a JPEG of at most 800 pixels', async (format) => {
  const { owner, skater } = await createMembershipFixture();

  const response = await putPhoto(owner, skater, await createImage(1600, 1200).toFormat(format).toBuffer());

  expect(await downloadImageMetadata(response.body.photoUrl)).toMatchObject({
    format: 'jpeg',
    width: 800,
    height: 600,
  });
});

it('serves a thumbnail in the list', async () => {
  const { owner, skater } = await createMembershipFixture();
  await addSkaterPhoto(owner, skater);

  const [listedSkater] = (await createClient(owner).get('/skaters')).body.items;

  expect(await downloadImageMetadata(listedSkater.thumbnailUrl)).toMatchObject({ width: 192, height: 192 });
});

it('applies the EXIF orientation and strips the metadata', async () => {
  const { owner, skater } = await createMembershipFixture();
  const image = await createImage(400, 300)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 18/1 0/1' } })
    .jpeg()
    .toBuffer();

  const metadata = await downloadImageMetadata((await putPhoto(owner, skater, image)).body.photoUrl);

  expect(metadata).toMatchObject({ width: 300, height: 400 });
  expect(metadata.exif).toBeUndefined();
});

it.each([
  ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['a GIF', () => createImage(9, 9).gif().toBuffer()],
  ['a truncated JPEG', async () => (await createImage(400, 400).jpeg().toBuffer()).subarray(0, 600)],
  ['an empty body', async () => Buffer.alloc(0)],
])('refuses %s and keeps the stored photo', async (_description, createContent) => {
  const { owner, skater } = await createMembershipFixture();
  const { photoUrl } = await addSkaterPhoto(owner, skater);

  const response = await putPhoto(owner, skater, await createContent());

  expect(response.body.code).toBe('image_unreadable');
  expect((await downloadFile(photoUrl)).status).toBe(200);
});

it('refuses a body over 500 KB and names the limit', async () => {
  const { owner, skater } = await createMembershipFixture();

  const response = await putPhoto(owner, skater, Buffer.alloc(500 * 1024 + 1));

  expect(response.body).toEqual({ code: 'body_too_large', message: expect.stringContaining('500 KB') });
});

it('refuses a small file with huge pixel dimensions', async () => {
  const { owner, skater } = await createMembershipFixture();

  const response = await putPhoto(owner, skater, await createImage(5100, 5100).png().toBuffer());

  expect(response.body.code).toBe('image_too_large');
});

it('keeps one file after concurrent replacements', async () => {
  const { owner, skater } = await createMembershipFixture();

  await Promise.all([1, 2, 3].map(() => addSkaterPhoto(owner, skater)));

  expect((await pool.query('SELECT FROM files')).rowCount).toBe(1);
});

it('deletes the photo and its file', async () => {
  const { owner, skater } = await createMembershipFixture();
  const { photoUrl } = await addSkaterPhoto(owner, skater);

  await createClient(owner).delete(`/skaters/${skater.id}/photo`);

  expect((await createClient(owner).get(`/skaters/${skater.id}`)).body.photoUrl).toBeNull();
  expect((await downloadFile(photoUrl)).status).toBe(404);
});

it.each(['put', 'delete'] as const)('refuses %s by the skater’s club admin', async (method) => {
  const { clubAdmin, skater } = await createMembershipFixture();

  expect((await createClient(clubAdmin)[method](`/skaters/${skater.id}/photo`)).status).toBe(403);
});
