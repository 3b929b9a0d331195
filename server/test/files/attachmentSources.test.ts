import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { buildCircularBody, createAttachment, createStateAdmin } from '../support/factories/index.js';

async function attachSources(attachments: string[]) {
  return createClient(await createStateAdmin())
    .post('/circulars')
    .send(buildCircularBody({ attachments }));
}

it.each(['http://example.org/', 'javascript:alert(1)', 'example.org', 'https://', ''])(
  'refuses the link "%s"',
  async (link) => {
    const response = await attachSources([link]);

    expect(response.body.fieldErrors).toEqual({
      'attachments.0': 'Attach an uploaded file or a link that starts with https://',
    });
  },
);

it('normalizes a link', async () => {
  const response = await attachSources(['HTTPS://Example.org/rules 2027']);

  expect(response.body.attachments).toMatchObject([
    { type: 'link', url: 'https://example.org/rules%202027' },
  ]);
});

it('attaches a repeated source once', async () => {
  const response = await attachSources(['https://example.org/', 'https://example.org/']);

  expect(response.body.attachments).toHaveLength(1);
});

it('refuses an unknown file ID', async () => {
  const response = await attachSources([randomUUID()]);

  expect(response.body.code).toBe('attachment_unavailable');
});

it('refuses the file of another uploader', async () => {
  const file = await createAttachment(await createStateAdmin());

  const response = await attachSources([file.source]);

  expect(response.body.code).toBe('attachment_unavailable');
});

it('names the limit of 10 attachments', async () => {
  const response = await attachSources(
    Array.from({ length: 11 }, (_, index) => `https://example.org/${index}`),
  );

  expect(response.body.fieldErrors).toEqual({ attachments: 'The limit is 10' });
});
