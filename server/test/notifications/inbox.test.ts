import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import {
  createClubAdmin,
  createEntryFixture,
  createNotification,
  createSubmittedEntryFixture,
  createUnpaidEntryFixture,
  createUser,
  payEntry,
  submitEntry,
} from '../support/factories/index.js';

const NAMED_FIXTURE = { skater: { fullName: 'Ananya Rao' }, event: { title: 'Mysuru Open' } };

async function listInbox(user) {
  return (await createClient(user).get('/notifications').expect(200)).body.items;
}

async function getUnreadCount(user) {
  return (await createClient(user).get('/notifications/unread-count').expect(200)).body.unreadCount;
}

it('counts the unread notifications beyond the page', async () => {
  const user = await createUser();
  await createNotification(user);
  await createNotification(user);

  const { body } = await createClient(user).get('/notifications?limit=1');

  expect(body).toMatchObject({ items: [{ read: false }], unreadCount: 2 });
});

it('lists a status change with the child’s name and its target', async () => {
  const { owner, entry } = await createSubmittedEntryFixture(NAMED_FIXTURE);

  expect(await listInbox(owner)).toEqual([
    {
      id: expect.any(String),
      type: 'entry_pending_club',
      title: 'Entry sent to the club',
      body: 'Ananya Rao’s entry for Mysuru Open is waiting for approval.',
      targetType: 'entry',
      targetId: entry.id,
      read: false,
      createdAt: clock.getCurrentTime().toISOString(),
    },
  ]);
});

it('renders an earlier notification in the account’s current language', async () => {
  const { owner } = await createSubmittedEntryFixture(NAMED_FIXTURE);

  await createClient(owner).patch('/me').send({ language: 'kn' });

  const [notification] = await listInbox(owner);
  expect(notification.body).toBe('Mysuru Open ಸ್ಪರ್ಧೆಗೆ Ananya Rao ಅವರ ನೋಂದಣಿ ಅನುಮೋದನೆಗೆ ಕಾಯುತ್ತಿದೆ.');
});

it('prefers Accept-Language to the account’s language', async () => {
  const user = await createUser({ language: 'kn' });
  await createNotification(user);

  const response = await createClient(user).get('/notifications').set('Accept-Language', 'en');

  expect(response.body.items[0].title).toBe('You have a new role');
});

it('keeps a placeholder in a user’s text literal', async () => {
  const { owner } = await createSubmittedEntryFixture({
    ...NAMED_FIXTURE,
    event: { title: '{skaterName} $& Cup' },
  });

  const [notification] = await listInbox(owner);

  expect(notification.body).toBe('Ananya Rao’s entry for {skaterName} $& Cup is waiting for approval.');
});

it('shows no name to staff after the skater is anonymized', async () => {
  const { clubAdmin, skater } = await createSubmittedEntryFixture(NAMED_FIXTURE);

  await pool.query('UPDATE skaters SET full_name = NULL, deleted_at = now() WHERE id = $1', [skater.id]);

  const [notification] = await listInbox(clubAdmin);
  expect(notification.body).toBe('Deleted skater wants to enter Mysuru Open.');
});

it('lists the newest notification first', async () => {
  const user = await createUser();
  await createNotification(user, { type: 'club_applied' });
  clock.advanceSeconds(1);
  await createNotification(user, { type: 'club_approved' });

  expect((await listInbox(user)).map((item) => item.type)).toEqual(['club_approved', 'club_applied']);
});

it('pages through notifications with equal timestamps without a gap or a repeat', async () => {
  const user = await createUser();
  for (let index = 0; index < 3; index += 1) await createNotification(user);

  const { body: firstPage } = await createClient(user).get('/notifications').query({ limit: 2 });
  const { body: secondPage } = await createClient(user)
    .get('/notifications')
    .query({ limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toEqual(await listInbox(user));
  expect(secondPage.nextCursor).toBeNull();
});

it('names the field of a malformed cursor', async () => {
  const response = await createClient(await createUser())
    .get('/notifications?cursor=x')
    .expect(400);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['cursor']);
});

it('marks one notification as read', async () => {
  const user = await createUser();
  await createNotification(user);
  await createNotification(user);
  const [notification] = await listInbox(user);

  await createClient(user).post(`/notifications/${notification.id}/read`).expect(204);

  expect((await listInbox(user)).map((item) => item.read)).toEqual([true, false]);
  expect(await getUnreadCount(user)).toBe(1);
});

it('leaves a notification unread for its other recipients', async () => {
  const { club, clubAdmin, owner, event, skater } = await createEntryFixture();
  const secondAdmin = await createClubAdmin(club);
  await submitEntry(owner, event, skater);
  const [notification] = await listInbox(clubAdmin);

  await createClient(clubAdmin).post(`/notifications/${notification.id}/read`).expect(204);

  expect(await listInbox(secondAdmin)).toMatchObject([{ id: notification.id, read: false }]);
});

it('does not find another user’s notification', async () => {
  const recipient = await createUser();
  await createNotification(recipient);
  const [notification] = await listInbox(recipient);

  await createClient(await createUser())
    .post(`/notifications/${notification.id}/read`)
    .expect(404);

  expect(await getUnreadCount(recipient)).toBe(1);
});

it('marks all of one user’s notifications as read', async () => {
  const [user, otherUser] = [await createUser(), await createUser()];
  for (const recipient of [user, user, otherUser]) await createNotification(recipient);

  await createClient(user).post('/notifications/read').expect(204);

  expect(await getUnreadCount(user)).toBe(0);
  expect(await getUnreadCount(otherUser)).toBe(1);
});

it.each([
  { status: 'success', expectedRead: true },
  { status: 'failed', expectedRead: false },
])(
  'sets read=$expectedRead on the payment reminder after a payment with status=$status',
  async ({ status, expectedRead }) => {
    const { owner, entry } = await createUnpaidEntryFixture();

    await payEntry(owner, entry, { status });

    const reminder = (await listInbox(owner)).find(({ type }) => type === 'entry_pending_payment');
    expect(reminder.read).toBe(expectedRead);
  },
);
