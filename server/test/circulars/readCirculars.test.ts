import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createAttachment,
  createCircular,
  createDistrict,
  createDistrictOfficial,
  createMembershipFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
} from '../support/factories/index.js';

async function listTitles(user, query = {}) {
  const response = await createClient(user).get('/circulars').query(query);
  return response.body.items.map((circular) => circular.title);
}

describe('list', () => {
  it('pages from the latest circular to the earliest', async () => {
    const parent = await createUser();
    for (const title of ['First', 'Second', 'Third']) {
      await createCircular({ title });
      clock.advanceMinutes(1);
    }

    const { body: firstPage } = await createClient(parent).get('/circulars').query({ limit: 2 });

    expect(firstPage.items).toMatchObject([{ title: 'Third' }, { title: 'Second' }]);
    expect(await listTitles(parent, { cursor: firstPage.nextCursor })).toEqual(['First']);
  });

  it.each([
    [{ level: 'district' }, 'Rink closed'],
    [{ level: 'state' }, 'Helmet rules'],
    [{ circularType: 'announcement' }, 'Rink closed'],
    [{ search: 'HELMET R' }, 'Helmet rules'],
    [{ search: 'ದುರಸ್ತಿ' }, 'Rink closed'],
  ])('filters by %o', async (query, expectedTitle) => {
    const { district, owner } = await createMembershipFixture();
    await createCircular({ title: 'Helmet rules' });
    await createCircular({
      title: 'Rink closed',
      body: 'ದುರಸ್ತಿ ಕಾರ್ಯ',
      circularType: 'announcement',
      districtId: district.id,
    });

    expect(await listTitles(owner, query)).toEqual([expectedTitle]);
  });

  it('describes the attachments of each item', async () => {
    const author = await createStateAdmin();
    const file = await createAttachment(author);
    await createCircular({ author, attachments: [file.source] });
    clock.advanceSeconds(1);
    await createCircular({ author, attachments: ['https://example.org/', file.source] });

    const response = await createClient(await createUser()).get('/circulars');

    expect(response.body.items).toMatchObject([
      { attachments: [{ type: 'link' }, file] },
      { attachments: [file] },
    ]);
  });

  it('lists only the circulars of their own district as managed by an official', async () => {
    const district = await createDistrict();
    await createCircular({ title: 'Own district', districtId: district.id });
    await createCircular({ districtId: (await createDistrict()).id });
    await createCircular();

    expect(await listTitles(await createDistrictOfficial(district), { scope: 'managed' })).toEqual([
      'Own district',
    ]);
  });
});

describe('visibility', () => {
  async function expectVisibility(user, circular, isVisible: boolean) {
    const response = await createClient(user).get(`/circulars/${circular.id}`);
    expect(response.status).toBe(isVisible ? 200 : 403);
    expect(await listTitles(user)).toEqual(isVisible ? [circular.title] : []);
  }

  it('shows a state circular to a user without skaters', async () => {
    await expectVisibility(await createUser(), await createCircular(), true);
  });

  it('shows a district circular to its audience and to state admins', async () => {
    const { district, owner, clubAdmin } = await createMembershipFixture();
    const circular = await createCircular({ districtId: district.id });

    for (const user of [owner, clubAdmin, await createDistrictOfficial(district), await createStateAdmin()]) {
      await expectVisibility(user, circular, true);
    }
  });

  it('hides a district circular from another district', async () => {
    const { district, owner, clubAdmin } = await createMembershipFixture();
    const circular = await createCircular({ districtId: (await createDistrict()).id });

    for (const user of [owner, clubAdmin, await createDistrictOfficial(district)]) {
      await expectVisibility(user, circular, false);
    }
  });

  it('hides a circular for entrants from other users', async () => {
    const { event } = await createSubmittedEntryFixture();

    await expectVisibility(await createUser(), await createCircular({ eventId: event.id }), false);
  });

  it('keeps a circular for entrants visible after a withdrawal', async () => {
    const { event, entry, owner } = await createSubmittedEntryFixture();
    const circular = await createCircular({ eventId: event.id });

    await createClient(owner).post(`/entries/${entry.id}/withdraw`).expect(200);

    await expectVisibility(owner, circular, true);
  });
});
