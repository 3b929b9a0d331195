import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { pool, runJobs } from '../support/context.js';
import {
  buildCircularBody,
  createAttachment,
  createCircular,
  createClub,
  createClubAdmin,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createMembershipFixture,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { INITIAL_TIME } from '../support/testClock.js';

function publishCircular(author, options = {}) {
  return createClient(author).post('/circulars').send(buildCircularBody(options));
}

async function listRecipientIds(circular: { id: string }) {
  await runJobs();
  const { rows } = await pool.query('SELECT user_id FROM notifications WHERE target_id = $1', [circular.id]);
  return rows.map((row) => row.user_id).sort();
}

describe('content', () => {
  it('publishes a circular from a title, a body and a level', async () => {
    const author = await createStateAdmin();
    const content = { title: 'ಹೆಲ್ಮೆಟ್ <b>rules</b>', body: 'First paragraph.\n\nಎರಡನೇ ಪ್ಯಾರಾ.', level: 'state' };

    const response = await createClient(author).post('/circulars').send(content);

    expect(response.body).toMatchObject({
      ...content,
      circularType: 'circular',
      attachments: [],
      authorId: author.id,
      publishedAt: INITIAL_TIME,
    });
  });

  it('accepts a Kannada body of 20,000 characters', async () => {
    const response = await publishCircular(await createStateAdmin(), { body: 'ಕ'.repeat(20_000) });

    expect(response.body.body).toHaveLength(20_000);
  });

  it('names the limit of a longer body', async () => {
    const response = await publishCircular(await createStateAdmin(), { body: 'a'.repeat(20_001) });

    expect(response.body.fieldErrors).toEqual({ body: 'Use 1 to 20000 characters' });
  });

  it('keeps the order of files and links', async () => {
    const author = await createStateAdmin();
    const file = await createAttachment(author);

    const response = await publishCircular(author, {
      attachments: ['https://example.org/rules', file.source],
    });

    expect(response.body.attachments).toMatchObject([
      { type: 'link', name: 'example.org', url: 'https://example.org/rules' },
      file,
    ]);
  });

  it('refuses a repeat with already_created and notifies once', async () => {
    const author = await createStateAdmin();
    const circular = await createCircular({ author });

    const response = await publishCircular(author, { id: circular.id });

    expect(response.body.code).toBe('already_created');
    expect(await listRecipientIds(circular)).toEqual([author.id]);
  });
});

describe('audience', () => {
  it('notifies every user of a state circular', async () => {
    const [author, parent] = [await createStateAdmin(), await createUser()];

    const circular = await createCircular({ author });

    expect(await listRecipientIds(circular)).toEqual([author.id, parent.id].sort());
  });

  it('notifies the owners, club admins and officials of a district once each', async () => {
    const { district, owner, clubAdmin } = await createMembershipFixture();
    await createSkater(owner, { districtId: district.id });
    await createMembershipFixture();
    const author = await createDistrictOfficial(district);

    const circular = await createCircular({ author, districtId: district.id });

    expect(await listRecipientIds(circular)).toEqual([author.id, owner.id, clubAdmin.id].sort());
  });

  it('notifies only the entrants of an event', async () => {
    const { event, owner } = await createSubmittedEntryFixture();
    await createSubmittedEntryFixture();

    const circular = await createCircular({ eventId: event.id });

    expect(await listRecipientIds(circular)).toEqual([owner.id]);
  });

  it('notifies of an announcement under its own type', async () => {
    const parent = await createUser();
    await createCircular({ circularType: 'announcement' });

    await runJobs();

    expect(await listNotificationTypes(parent)).toEqual(['announcement_published']);
  });

  it('takes the level and district from the event', async () => {
    const district = await createDistrict();
    const event = await createEvent({ districtId: district.id });

    const response = await publishCircular(await createDistrictOfficial(district), {
      level: 'state',
      eventId: event.id,
    });

    expect(response.body).toMatchObject({
      level: 'district',
      districtId: district.id,
      eventTitle: event.title,
    });
  });

  it('counts the recipients before publishing', async () => {
    const { district } = await createMembershipFixture();
    const author = await createDistrictOfficial(district);

    const response = await createClient(author)
      .get('/circulars/recipient-count')
      .query({ level: 'district', districtId: district.id });

    expect(response.body).toEqual({ recipientCount: 3 });
  });

  it('names districtId when a district circular has none', async () => {
    const response = await publishCircular(await createStateAdmin(), { level: 'district' });

    expect(response.body.fieldErrors).toHaveProperty('districtId');
  });

  it('refuses a draft event', async () => {
    const event = await createEvent({ status: 'draft' });

    const response = await publishCircular(await createStateAdmin(), { eventId: event.id });

    expect(response.body.code).toBe('event_not_published');
  });
});

describe('scope', () => {
  it('refuses a club admin', async () => {
    const club = await createClub();

    const response = await publishCircular(await createClubAdmin(club), { districtId: club.districtId });

    expect(response.status).toBe(403);
  });

  it.each([
    ['the state', async () => ({})],
    ['another district', async () => ({ districtId: (await createDistrict()).id })],
    ['the entrants of a state event', async () => ({ eventId: (await createEvent()).id })],
  ])('refuses a district official who addresses %s', async (_audienceName, createAudience) => {
    const official = await createDistrictOfficial(await createDistrict());

    const response = await publishCircular(official, await createAudience());

    expect(response.status).toBe(403);
  });

  it('refuses to count the recipients of another district', async () => {
    const official = await createDistrictOfficial(await createDistrict());
    const otherDistrict = await createDistrict();

    const response = await createClient(official)
      .get('/circulars/recipient-count')
      .query({ level: 'district', districtId: otherDistrict.id });

    expect(response.status).toBe(403);
  });
});
