import { randomBytes } from 'node:crypto';

import { expect, it, onTestFinished, vi } from 'vitest';

import { uploadAttachment } from '../../src/features/files/attachments.js';
import { downloadFile } from '../support/api.js';
import { dependencies, pool } from '../support/context.js';
import { buildPdf, createStateAdmin, getSessionUser } from '../support/factories/index.js';

const MEGABYTE = 1024 * 1024;

async function uploadPdf(byteCount: number) {
  const content = Buffer.concat([buildPdf(), randomBytes(byteCount)], byteCount);
  const user = await getSessionUser(await createStateAdmin());
  return { ...(await uploadAttachment(dependencies, user, 'Rules.pdf', content)), content };
}

it.each([MEGABYTE / 4, MEGABYTE / 4 + 1, MEGABYTE])('sends all of a file of %i bytes', async (byteCount) => {
  const { url, content } = await uploadPdf(byteCount);

  const response = await downloadFile(url).responseType('blob');

  expect(response.get('Content-Length')).toBe(String(byteCount));
  expect(response.body.equals(content)).toBe(true);
});

it('reads each 256 KB chunk once for concurrent downloads', async () => {
  const { url } = await uploadPdf(MEGABYTE);
  const querySpy = vi.spyOn(pool, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await Promise.all(Array.from({ length: 5 }, () => downloadFile(url).responseType('blob').expect(200)));

  const rows = querySpy.mock.settledResults.flatMap((result) => result.value.rows);
  const buffers = rows.flatMap(Object.values).filter(Buffer.isBuffer);
  expect(buffers.map((buffer) => buffer.length)).toEqual(Array(4).fill(MEGABYTE / 4));
});

it('does not send a deleted file from the cache', async () => {
  const { url } = await uploadPdf(MEGABYTE);
  await downloadFile(url).responseType('blob');

  await pool.query('DELETE FROM files');

  expect((await downloadFile(url)).status).toBe(404);
});
