import { expect, it } from 'vitest';

import { downloadFile } from '../support/api.js';
import { clock } from '../support/context.js';
import { createAttachment, createStateAdmin } from '../support/factories/index.js';

async function createFileUrl(name?: string) {
  return new URL((await createAttachment(await createStateAdmin(), name)).url);
}

it('serves a file inline, without a session', async () => {
  const response = await downloadFile(await createFileUrl('Rules.pdf'));

  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'inline; filename=Rules.pdf',
    'x-content-type-options': 'nosniff',
  });
});

it('serves a PDF without a Content-Security-Policy, which can block the browser’s viewer', async () => {
  const response = await downloadFile(await createFileUrl());

  expect(response.headers).not.toHaveProperty('content-security-policy');
});

it('encodes a Kannada file name', async () => {
  const response = await downloadFile(await createFileUrl('ನಿಯಮ "2027".pdf'));

  expect(response.headers['content-disposition']).toContain(encodeURIComponent('ನಿಯಮ "2027".pdf'));
});

it('takes the content type from the content, not from the name', async () => {
  const response = await downloadFile(await createFileUrl('Rules.html'));

  expect(response.type).toBe('application/pdf');
});

it('keeps a URL valid for at least 10 minutes', async () => {
  clock.advanceSeconds(599);
  const url = await createFileUrl();
  clock.advanceMinutes(10);

  expect((await downloadFile(url)).status).toBe(200);
});

it('expires a URL after 20 minutes', async () => {
  const url = await createFileUrl();
  clock.advanceMinutes(20);

  expect((await downloadFile(url)).body.code).toBe('file_url_expired');
});

it.each([
  ['expires', '4102444800'],
  ['variant', 'thumbnail'],
  ['signature', 'ಕ'.repeat(43)],
])('refuses a URL whose %s was changed', async (parameterName, value) => {
  const url = await createFileUrl();
  url.searchParams.set(parameterName, value);

  expect((await downloadFile(url)).body.code).toBe('forbidden');
});

it('refuses the signature of another file', async () => {
  const url = await createFileUrl();
  url.search = (await createFileUrl()).search;

  expect((await downloadFile(url)).body.code).toBe('forbidden');
});

it('refuses a URL without a signature', async () => {
  const url = await createFileUrl();
  url.searchParams.delete('signature');

  expect((await downloadFile(url)).status).toBe(400);
});
