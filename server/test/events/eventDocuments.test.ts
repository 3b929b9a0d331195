import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { createAttachment, createEvent, createStateAdmin, createUser } from '../support/factories/index.js';

const LINK = 'https://example.org/rules';

function setDocuments(user, event, documents) {
  return createClient(user).patch(`/events/${event.id}`).send({ documents });
}

it('shows a parent the uploaded files and links in their order', async () => {
  const [stateAdmin, event] = [await createStateAdmin(), await createEvent()];
  await setDocuments(stateAdmin, event, [
    LINK,
    (await createAttachment(stateAdmin, 'Prospectus.pdf')).source,
  ]);

  const response = await createClient(await createUser()).get(`/events/${event.id}`);

  expect(response.body.documents).toMatchObject([
    { type: 'link', url: LINK },
    { type: 'pdf', name: 'Prospectus.pdf', url: expect.stringContaining('signature=') },
  ]);
});

it('lets an organizer keep a file that another organizer attached', async () => {
  const [uploader, event] = [await createStateAdmin(), await createEvent()];
  const { source: fileId } = await createAttachment(uploader);
  await setDocuments(uploader, event, [fileId]);

  const response = await setDocuments(await createStateAdmin(), event, [fileId, LINK]);

  expect(response.body.documents).toMatchObject([{ source: fileId }, { source: LINK }]);
});

it('refuses a file that another user uploaded', async () => {
  const { source: fileId } = await createAttachment(await createStateAdmin());

  const response = await setDocuments(await createStateAdmin(), await createEvent(), [fileId]);

  expect(response.body.code).toBe('attachment_unavailable');
});

it.each([
  ['an unknown file ID', 'documents', [randomUUID()]],
  ['an http link', 'documents.0', ['http://example.org/rules']],
  ['11 documents', 'documents', Array.from({ length: 11 }, (_, index) => `${LINK}/${index}`)],
])('refuses %s with a 400 that names %s', async (_name, field, documents) => {
  const response = await setDocuments(await createStateAdmin(), await createEvent(), documents);

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
});
