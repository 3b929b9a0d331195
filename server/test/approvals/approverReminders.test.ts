import { expect, it } from 'vitest';

import { remindApprovers } from '../../src/features/approvals/reminders.js';
import '../support/api.js';
import { clock, dependencies } from '../support/context.js';
import {
  createClub,
  createClubFixture,
  createConfirmedEntryFixture,
  createPendingMember,
  createStateAdmin,
  createSubmittedEntryFixture,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const NEXT_MORNING = '2027-02-03T09:00:00+05:30';

function runJobAt(time) {
  clock.setCurrentTime(time);
  return remindApprovers(dependencies);
}

async function listReminderTypes(user) {
  return (await listNotificationTypes(user)).filter((type) => type.endsWith('_queue_reminder'));
}

it('reminds the club admin of a waiting membership request', async () => {
  const { club, clubAdmin } = await createClubFixture();
  await createPendingMember(club);

  await runJobAt(NEXT_MORNING);

  expect(await listReminderTypes(clubAdmin)).toEqual(['membership_queue_reminder']);
});

it('sends one reminder for both queues, which opens the entries', async () => {
  const { club, clubAdmin } = await createSubmittedEntryFixture();
  await createPendingMember(club);

  await runJobAt(NEXT_MORNING);

  expect(await listReminderTypes(clubAdmin)).toEqual(['entry_queue_reminder']);
});

it('sends no reminder for a request that is less than 12 hours old', async () => {
  const { clubAdmin } = await createSubmittedEntryFixture();

  await runJobAt('2027-02-02T20:00:00+05:30');

  expect(await listReminderTypes(clubAdmin)).toEqual([]);
});

it('sends no reminder when no request is pending', async () => {
  const { clubAdmin } = await createConfirmedEntryFixture();

  await runJobAt(NEXT_MORNING);

  expect(await listReminderTypes(clubAdmin)).toEqual([]);
});

it('sends one reminder on each day', async () => {
  const { clubAdmin } = await createSubmittedEntryFixture();

  await runJobAt(NEXT_MORNING);
  await runJobAt('2027-02-03T20:00:00+05:30');
  await runJobAt('2027-02-04T09:00:00+05:30');

  expect(await listReminderTypes(clubAdmin)).toHaveLength(2);
});

it('sends one reminder when several instances run the job at once', async () => {
  const { clubAdmin } = await createSubmittedEntryFixture();

  await Promise.all([runJobAt(NEXT_MORNING), runJobAt(NEXT_MORNING), runJobAt(NEXT_MORNING)]);

  expect(await listReminderTypes(clubAdmin)).toHaveLength(1);
});

it('reminds the state admin of a club without an admin', async () => {
  const stateAdmin = await createStateAdmin();
  await createPendingMember(await createClub());

  await runJobAt(NEXT_MORNING);

  expect(await listReminderTypes(stateAdmin)).toEqual(['membership_queue_reminder']);
});
