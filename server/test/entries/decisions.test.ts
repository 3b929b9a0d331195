import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool, runJobs } from '../support/context.js';
import {
  createClub,
  createClubAdmin,
  createConfirmedEntryFixture,
  createDistrictOfficial,
  createEntryFixture,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  submitEntry,
} from '../support/factories/index.js';
import { APPROVAL, fetchEntry, REJECTION } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

function postDecision(user, entry, decision) {
  return createClient(user).post(`/entries/${entry.id}/decision`).send(decision);
}

it('confirms an entry and notifies its owner', async () => {
  const { entry, owner, clubAdmin } = await createSubmittedEntryFixture();

  const response = await postDecision(clubAdmin, entry, APPROVAL);

  expect(response.body).toMatchObject({ status: 'confirmed', decidedBy: clubAdmin.id, rejectReason: null });
  expect(await listNotificationTypes(owner)).toEqual(['entry_confirmed', 'entry_pending_club']);
});

it('rejects an entry with its reason and notifies its owner', async () => {
  const { entry, owner, clubAdmin } = await createSubmittedEntryFixture();

  const response = await postDecision(clubAdmin, entry, REJECTION);

  expect(response.body).toMatchObject({ status: 'rejected', rejectReason: REJECTION.reason });
  expect(await listNotificationTypes(owner)).toEqual(['entry_pending_club', 'entry_rejected']);
});

it.each([
  ['no reason', undefined],
  ['a blank reason', '      '],
  ['a reason of zero-width spaces', '\u200b'.repeat(5)],
  ['a reason of 4 characters', 'Late'],
  ['a reason of 301 characters', 'x'.repeat(301)],
])('refuses a rejection with %s and names the field', async (_description, reason) => {
  const { entry, clubAdmin } = await createSubmittedEntryFixture();

  const response = await postDecision(clubAdmin, entry, { decision: 'reject', reason }).expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['reason']);
});

it('answers a repeated decision with 200, and notifies and audits once', async () => {
  const { entry, owner, clubAdmin } = await createConfirmedEntryFixture();

  await postDecision(clubAdmin, entry, APPROVAL).expect(200);

  const { rows } = await pool.query('SELECT actor_id, action FROM audit_records WHERE target_id = $1', [
    entry.id,
  ]);
  expect(rows).toEqual([{ actor_id: clubAdmin.id, action: 'entry_confirmed' }]);
  expect(await listNotificationTypes(owner)).toEqual(['entry_confirmed', 'entry_pending_club']);
});

it('refuses the opposite decision', async () => {
  const { entry, clubAdmin } = await createConfirmedEntryFixture();

  const response = await postDecision(clubAdmin, entry, REJECTION).expect(409);

  expect(response.body.code).toBe('already_decided');
});

it('applies one of two concurrent opposite decisions', async () => {
  const { entry, clubAdmin } = await createSubmittedEntryFixture();

  const responses = await Promise.all(
    [APPROVAL, REJECTION].map((decision) => postDecision(clubAdmin, entry, decision)),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});

it('refuses to confirm an unpaid entry', async () => {
  const { entry, clubAdmin } = await createSubmittedEntryFixture({ event: { feeInr: 75_000 } });

  expect((await postDecision(clubAdmin, entry, APPROVAL)).status).toBe(409);
});

it('refuses to confirm a withdrawn entry', async () => {
  const { entry, owner, clubAdmin } = await createSubmittedEntryFixture();
  await createClient(owner).post(`/entries/${entry.id}/withdraw`);

  expect((await postDecision(clubAdmin, entry, APPROVAL)).status).toBe(409);
});

it('accepts a decision after regDeadline', async () => {
  const { entry, event, clubAdmin } = await createSubmittedEntryFixture();
  clock.setCurrentTime(event.regDeadline);

  expect((await postDecision(clubAdmin, entry, APPROVAL)).body.status).toBe('confirmed');
});

it('confirms nothing automatically while the event takes place', async () => {
  const { entry, event, owner } = await createSubmittedEntryFixture();
  clock.setCurrentTime(`${event.startDate}T12:00:00+05:30`);

  await runJobs();

  expect((await fetchEntry(owner, entry)).status).toBe('pending_club');
});

it('lets a club admin decide their own child’s entry', async () => {
  const { club, clubAdmin, event } = await createEntryFixture();
  const entry = await submitEntry(clubAdmin, event, await createSkater(clubAdmin, { clubId: club.id }));

  const response = await postDecision(clubAdmin, entry, APPROVAL);

  expect(response.body).toMatchObject({
    status: 'confirmed',
    createdBy: clubAdmin.id,
    decidedBy: clubAdmin.id,
  });
});

it.each([
  ['the owner', 403, ({ owner }) => owner],
  ['the admin of another club', 403, async () => createClubAdmin(await createClub())],
  ['the official of the club’s district', 403, ({ district }) => createDistrictOfficial(district)],
  ['a state admin', 200, () => createStateAdmin()],
])('answers a decision by %s with %i', async (_description, expectedStatus, getDecider) => {
  const fixture = await createSubmittedEntryFixture();

  const response = await postDecision(await getDecider(fixture), fixture.entry, APPROVAL);

  expect(response.status).toBe(expectedStatus);
});

it('answers 404 for an unknown entry', async () => {
  const response = await postDecision(await createStateAdmin(), { id: randomUUID() }, APPROVAL);

  expect(response.status).toBe(404);
});
