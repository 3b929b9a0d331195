import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock } from '../support/context.js';
import {
  createCheckedInFixture,
  createConfirmedEntryFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';
import { getStoredStatuses } from '../support/storedPayments.js';

function postWithdrawal(user, entry) {
  return createClient(user).post(`/entries/${entry.id}/withdraw`);
}

it.each([
  ['pending_payment', () => createSubmittedEntryFixture({ event: { feeInr: 75_000 } })],
  ['pending_club', () => createSubmittedEntryFixture()],
  ['confirmed', () => createConfirmedEntryFixture()],
])('withdraws a %s entry, with no refund when nothing was paid', async (_status, createFixture) => {
  const { owner, entry } = await createFixture();

  const response = await postWithdrawal(owner, entry);

  expect(response.body).toMatchObject({ status: 'withdrawn', statusCause: null, refundStatus: null });
});

it('answers a repeated withdrawal with 200 and notifies once', async () => {
  const { owner, entry } = await createSubmittedEntryFixture();
  await postWithdrawal(owner, entry);

  await postWithdrawal(owner, entry).expect(200);

  expect(await listNotificationTypes(owner)).toEqual(['entry_pending_club', 'entry_withdrawn']);
});

it.each([
  { secondsAfterDeadline: -1, expectedStatus: 200 },
  { secondsAfterDeadline: 0, expectedStatus: 409 },
])(
  'answers a withdrawal at regDeadline + $secondsAfterDeadline s with $expectedStatus',
  async ({ secondsAfterDeadline, expectedStatus }) => {
    const { owner, entry, event } = await createSubmittedEntryFixture();
    clock.setCurrentTime(event.regDeadline);
    clock.advanceSeconds(secondsAfterDeadline);

    expect((await postWithdrawal(owner, entry)).status).toBe(expectedStatus);
  },
);

it('accepts a withdrawal from an event that was closed before its regDeadline', async () => {
  const { owner, entry, event } = await createSubmittedEntryFixture();
  await createClient(await createStateAdmin())
    .post(`/events/${event.id}/close`)
    .expect(200);

  expect((await postWithdrawal(owner, entry)).body.status).toBe('withdrawn');
});

it('refuses to withdraw a checked-in entry', async () => {
  const { owner, entry } = await createCheckedInFixture();

  const response = await postWithdrawal(owner, entry).expect(409);

  expect(response.body.code).toBe('entry_checked_in');
});

it('accepts a withdrawal after the check-in is undone', async () => {
  const { owner, official, event, entry } = await createCheckedInFixture();
  await createClient(official).delete(`/events/${event.id}/check-ins/${entry.id}`);

  expect((await postWithdrawal(owner, entry)).body.status).toBe('withdrawn');
});

it.each([
  ['skater', ({ skater }) => `/skaters/${skater.id}`],
  ['account', () => '/me'],
])(
  'leaves a checked-in entry confirmed, without a refund, when its %s is deleted',
  async (_record, buildPath) => {
    const fixture = await createCheckedInFixture();

    await createClient(fixture.owner).delete(buildPath(fixture)).expect(204);

    expect(await getStoredStatuses(fixture.entry)).toMatchObject({ entry: 'confirmed', refunds: [] });
  },
);

it('refuses to withdraw a rejected entry', async () => {
  const { owner, clubAdmin, entry } = await createSubmittedEntryFixture();
  await createClient(clubAdmin)
    .post(`/entries/${entry.id}/decision`)
    .send({ decision: 'reject', reason: 'Wrong race' });

  const response = await postWithdrawal(owner, entry).expect(409);

  expect(response.body.code).toBe('entry_not_active');
});

it.each([
  ['another parent', () => createUser()],
  ['the club admin', ({ clubAdmin }) => clubAdmin],
  ['a state admin', () => createStateAdmin()],
])('refuses a withdrawal by %s', async (_description, getUser) => {
  const fixture = await createSubmittedEntryFixture();

  expect((await postWithdrawal(await getUser(fixture), fixture.entry)).status).toBe(403);
});
