import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { buildCategory, buildEventBody, createStateAdmin } from '../support/factories/index.js';

function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

it('refuses a JSON body over 256 KB and names the limit', async () => {
  const response = await createClient(await createStateAdmin())
    .post('/districts')
    .send({ name: 'a'.repeat(256 * 1024) })
    .expect(413);

  expect(response.body.message).toBe('This is too large to send. The limit is 256 KB.');
});

it.each([
  [
    '/events',
    'categories',
    '300',
    buildEventBody({ categories: buildList(301, (index) => buildCategory({ code: `C${index}` })) }),
  ],
  [
    '/events',
    'documents',
    '10',
    buildEventBody({ documents: buildList(11, (index) => `https://example.org/${index}`) }),
  ],
  ['/circulars', 'body', '20000', { title: 'Rules', level: 'state', body: 'ಅ'.repeat(20_001) }],
  [
    '/entry-requests/decisions',
    'ids',
    '500',
    { decision: 'approve', ids: buildList(501, () => randomUUID()) },
  ],
])(
  'refuses a request to %s whose %s exceeds %s, and names the limit',
  async (path, fieldName, limit, body) => {
    const response = await createClient(await createStateAdmin())
      .post(path)
      .send(body)
      .expect(400);

    expect(response.body.fieldErrors[fieldName]).toContain(limit);
  },
);
