import { expect, it, onTestFinished, vi } from 'vitest';

import { startServer } from '../../src/app/startServer.js';
import { listOpenStreams } from '../../src/features/notifications/streams.js';
import { createClient } from '../support/api.js';
import { dependencies, pool } from '../support/context.js';
import {
  createCheckInFixture,
  createCircular,
  createClub,
  createClubAdmin,
  createDistrict,
  createDistrictOfficial,
  createEvent,
  createNotification,
  createRefundFixture,
  createSkater,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
  submitEntry,
} from '../support/factories/index.js';
import { openEventStream, WAIT_OPTIONS } from './eventStream.js';

/** Starts a server and returns one stream per user, on which no earlier change is still in transit. */
async function connectUsers(...users) {
  const server = await startServer(dependencies, { port: 0 });
  onTestFinished(server.stop);
  await waitForRelay(server.port);
  return {
    port: server.port,
    streams: await Promise.all(users.map((user) => openEventStream(server.port, user))),
  };
}

/** Signals are relayed in order, so the arrival of a new one shows that the earlier ones were dispatched. */
async function waitForRelay(port) {
  const user = await createUser({ roles: [] });
  const stream = await openEventStream(port, user);
  await createNotification(user);
  await stream.waitForEvent('notification');
}

async function expectChangeEvent(user, expectedChange, applyChange) {
  const { streams } = await connectUsers(user);

  await applyChange();

  const { changes } = await streams[0].waitForEvent('change');
  expect(changes).toContainEqual({ recordId: null, ...expectedChange });
  expect(streams[0].listEvents('notification')).toEqual([]);
}

it('refuses a stream without a session', async () => {
  const response = await createClient().get('/notifications/stream');

  expect(response.status).toBe(401);
});

it('sends a new notification as the inbox lists it', async () => {
  const { owner, clubAdmin, entry } = await createSubmittedEntryFixture();
  const { streams } = await connectUsers(owner);

  await createClient(clubAdmin).post(`/entries/${entry.id}/decision`).send({ decision: 'approve' });

  const { body: inbox } = await createClient(owner).get('/notifications');
  expect(await streams[0].waitForEvent('notification')).toEqual(
    inbox.items.find((item) => item.type === 'entry_confirmed'),
  );
});

it('sends nothing to another family or to another club’s admin', async () => {
  const { clubAdmin, entry } = await createSubmittedEntryFixture();
  const { port, streams } = await connectUsers(await createUser(), await createClubAdmin(await createClub()));

  await createClient(clubAdmin)
    .post(`/entries/${entry.id}/decision`)
    .send({ decision: 'approve' })
    .expect(200);
  await waitForRelay(port);

  expect(
    streams.flatMap((stream) => [...stream.listEvents('change'), ...stream.listEvents('notification')]),
  ).toEqual([]);
});

it('sends a district’s circular to its audience only', async () => {
  const district = await createDistrict();
  const author = await createStateAdmin();
  const { port, streams } = await connectUsers(await createDistrictOfficial(district), await createUser());
  const [audienceStream, otherStream] = streams;

  const circular = await createCircular({ author, districtId: district.id });

  expect(await audienceStream.waitForEvent('notification')).toMatchObject({ targetId: circular.id });
  await waitForRelay(port);
  expect(otherStream.listEvents('notification')).toEqual([]);
});

it('sends only a change event for a muted topic', async () => {
  const user = await createUser();
  await createClient(user)
    .patch('/me')
    .send({ mutedTopics: ['approvals'] });

  await expectChangeEvent(user, { subject: 'inbox' }, () => createNotification(user));
});

it('signals a second club admin after a decision', async () => {
  const { club, clubAdmin, entry } = await createSubmittedEntryFixture();

  await expectChangeEvent(await createClubAdmin(club), { subject: 'entries' }, () =>
    createClient(clubAdmin).post(`/entries/${entry.id}/decision`).send({ decision: 'approve' }),
  );
});

it('signals the club admin after a withdrawal', async () => {
  const { owner, clubAdmin, entry } = await createSubmittedEntryFixture();

  await expectChangeEvent(clubAdmin, { subject: 'entries' }, () =>
    createClient(owner).post(`/entries/${entry.id}/withdraw`),
  );
});

it('signals the event’s official after a new entry', async () => {
  const { official, owner, club, event } = await createCheckInFixture();
  const skater = await createSkater(owner, { clubId: club.id });

  await expectChangeEvent(official, { subject: 'entries' }, () => submitEntry(owner, event, skater));
});

it('signals a second official of the event after a check-in', async () => {
  const { official, eventDistrict, checkInPath } = await createCheckInFixture();

  await expectChangeEvent(await createDistrictOfficial(eventDistrict), { subject: 'entries' }, () =>
    createClient(official).post(checkInPath).expect(200),
  );
});

it('signals the owner after a check-in', async () => {
  const { official, owner, checkInPath } = await createCheckInFixture();

  await expectChangeEvent(owner, { subject: 'entries' }, () =>
    createClient(official).post(checkInPath).expect(200),
  );
});

it('signals a second club admin after a membership decision', async () => {
  const club = await createClub();
  const clubAdmin = await createClubAdmin(club);
  const skater = await createSkater(await createUser(), { clubId: club.id, membershipStatus: 'pending' });

  await expectChangeEvent(await createClubAdmin(club), { subject: 'skaters' }, () =>
    createClient(clubAdmin)
      .post(`/membership-requests/${skater.membershipRequestId}/decision`)
      .send({ decision: 'approve' }),
  );
});

it('signals a district’s official after a state admin decides one of its clubs', async () => {
  const club = await createClub({ status: 'pending' });
  const stateAdmin = await createStateAdmin();

  await expectChangeEvent(await createDistrictOfficial({ id: club.districtId }), { subject: 'clubs' }, () =>
    createClient(stateAdmin).post(`/clubs/${club.id}/decision`).send({ decision: 'approve' }),
  );
});

it('signals a second state admin after a refund is processed', async () => {
  const { refund } = await createRefundFixture();
  const stateAdmin = await createStateAdmin();

  await expectChangeEvent(await createStateAdmin(), { subject: 'entries' }, () =>
    createClient(stateAdmin).post(`/refunds/${refund.id}/process`).send({}).expect(200),
  );
});

it('signals every user when an event closes', async () => {
  const event = await createEvent();
  const stateAdmin = await createStateAdmin();

  await expectChangeEvent(await createUser(), { subject: 'events', recordId: event.id }, () =>
    createClient(stateAdmin).post(`/events/${event.id}/close`),
  );
});

it('signals every user without a record when an event is published', async () => {
  const district = await createDistrict();
  const event = await createEvent({ status: 'draft', districtId: district.id });
  const stateAdmin = await createStateAdmin();

  await expectChangeEvent(await createUser(), { subject: 'events' }, () =>
    createClient(stateAdmin).post(`/events/${event.id}/publish`).expect(200),
  );
});

it('spreads the refetches after a circular by the number of streams', async () => {
  const author = await createStateAdmin();
  const { streams } = await connectUsers(await createUser(), await createUser());

  await createCircular({ author });

  const { changes, maxDelayMs } = await streams[0].waitForEvent('change');
  expect(changes.map((change) => change.subject)).toEqual(['inbox', 'circulars']);
  expect(maxDelayMs).toBe(listOpenStreams().length * 15);
});

it('does not delay the refetch after a change to the user’s own entry', async () => {
  const { owner, clubAdmin, entry } = await createSubmittedEntryFixture();
  const { streams } = await connectUsers(owner);

  await createClient(clubAdmin).post(`/entries/${entry.id}/decision`).send({ decision: 'approve' });

  const { changes, maxDelayMs } = await streams[0].waitForEvent('change');
  expect(changes.map((change) => change.subject)).toEqual(['inbox', 'entries']);
  expect(maxDelayMs).toBe(0);
});

it('signals the user’s other sessions when notifications are read', async () => {
  const user = await createUser();
  await createNotification(user);

  await expectChangeEvent(await createUser({ contact: user.contact }), { subject: 'inbox' }, () =>
    createClient(user).post('/notifications/read'),
  );
});

it('ends only the stream of the session that signs out', async () => {
  const user = await createUser();
  const { streams } = await connectUsers(user, await createUser({ contact: user.contact }));

  await createClient(user).delete('/auth/session');

  expect(await streams[0].hasEnded).toBe(true);
  await createNotification(user);
  expect(await streams[1].waitForEvent('notification')).toMatchObject({ type: 'role_granted' });
});

it('makes streams refetch and resumes after the LISTEN connection is terminated', async () => {
  const user = await createUser();
  const { streams } = await connectUsers(user);

  // The pattern is a parameter, so that a connection that last ran this statement does not match it.
  const terminateListener = () =>
    pool.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE $1',
      ['%pg_notify%'],
    );
  await vi.waitUntil(async () => (await terminateListener()).rowCount, WAIT_OPTIONS);

  await streams[0].waitForEvent('change');
  await createNotification(user);
  expect(await streams[0].waitForEvent('notification')).toMatchObject({ type: 'role_granted' });
});

it('removes a stream whose client disconnects', async () => {
  const user = await createUser();
  const { streams } = await connectUsers(user);

  streams[0].disconnect();

  await expect
    .poll(() => listOpenStreams().map((stream) => stream.userId), WAIT_OPTIONS)
    .not.toContain(user.id);
});

it('ends open streams when the server stops', async () => {
  const server = await startServer(dependencies, { port: 0 });
  const stream = await openEventStream(server.port, await createUser());

  await server.stop();

  expect(await stream.hasEnded).toBe(true);
});

it('ends the oldest stream of a session that opens a fourth', async () => {
  const server = await startServer(dependencies, { port: 0 });
  onTestFinished(server.stop);
  const user = await createUser();
  const oldestStream = await openEventStream(server.port, user);

  for (let index = 0; index < 3; index += 1) await openEventStream(server.port, user);

  expect(await oldestStream.hasEnded).toBe(true);
  await vi.waitFor(() => expect(listOpenStreams()).toHaveLength(3), WAIT_OPTIONS);
});
