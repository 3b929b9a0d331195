import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  buildCircularBody,
  buildEventBody,
  createAttachment,
  createStateAdmin,
} from '../support/factories/index.js';

const LINK = 'https://example.org/rules';

describe.each([
  { path: '/events', field: 'documents', buildBody: buildEventBody },
  { path: '/circulars', field: 'attachments', buildBody: buildCircularBody },
])('the $field of $path', ({ path, field, buildBody }) => {
  async function createRecord(buildInputs: (fileId: string) => unknown[]) {
    const author = await createStateAdmin();
    const { source: fileId } = await createAttachment(author, 'msf:42');
    const client = createClient(author);
    const response = await client.post(path).send({ ...buildBody(), [field]: buildInputs(fileId) });
    const changeRecord = async (changes) =>
      (await client.patch(`${path}/${response.body.id}`).send(changes)).body;
    return { fileId, response, changeRecord };
  }

  function createTitledRecord() {
    return createRecord((fileId) => [
      { source: fileId, title: ' ನಿಯಮಗಳು  2027 ' },
      { source: 'HTTPS://Example.org/rules', title: 'Technical rules' },
    ]);
  }

  function listNames(record) {
    return record[field].map(({ name }) => name);
  }

  it('are named by their titles', async () => {
    const { response } = await createTitledRecord();

    expect(listNames(response.body)).toEqual(['ನಿಯಮಗಳು 2027', 'Technical rules']);
  });

  it('are named by file name and host name when they have no titles', async () => {
    const { response } = await createRecord((fileId) => [fileId, LINK]);

    expect(listNames(response.body)).toEqual(['msf:42', 'example.org']);
  });

  it('can be renamed', async () => {
    const { changeRecord } = await createTitledRecord();

    const record = await changeRecord({ [field]: [{ source: LINK, title: 'Rules, revised' }] });

    expect(listNames(record)).toEqual(['Rules, revised']);
  });

  it('keep their titles when a client sends bare sources', async () => {
    const { fileId, changeRecord } = await createTitledRecord();

    const record = await changeRecord({ [field]: [LINK, fileId] });

    expect(listNames(record)).toEqual(['Technical rules', 'ನಿಯಮಗಳು 2027']);
  });

  it('keep their titles when another field changes', async () => {
    const { changeRecord } = await createTitledRecord();

    expect(listNames(await changeRecord({ title: 'New title' }))).toEqual(['ನಿಯಮಗಳು 2027', 'Technical rules']);
  });

  it('refuse a title of 201 characters', async () => {
    const { response } = await createRecord(() => [{ source: LINK, title: 'a'.repeat(201) }]);

    expect(response.body.fieldErrors).toEqual({ [`${field}.0.title`]: expect.stringContaining('200') });
  });
});

it('lists each circular with its own title for a shared link', async () => {
  const client = createClient(await createStateAdmin());
  for (const title of ['Speed rules', 'Artistic rules']) {
    await client
      .post('/circulars')
      .send(buildCircularBody({ title, attachments: [{ source: LINK, title }] }));
  }

  const { items } = (await client.get('/circulars')).body;

  expect(Object.fromEntries(items.map(({ title, attachments }) => [title, attachments[0].name]))).toEqual({
    'Speed rules': 'Speed rules',
    'Artistic rules': 'Artistic rules',
  });
});
