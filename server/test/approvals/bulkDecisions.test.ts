import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  createClubAdmin,
  createClubFixture,
  createEvent,
  createMemberEntries,
  createMemberEntry,
  createPendingMember,
} from '../support/factories/index.js';
import { APPROVAL, REJECTION } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function createMembershipRequest(club) {
  const { membershipRequestId, owner } = await createPendingMember(club);
  return { id: membershipRequestId, owner };
}

describe.each([
  {
    path: '/membership-requests',
    createRequest: createMembershipRequest,
    approvalType: 'membership_approved',
  },
  {
    path: '/entry-requests',
    createRequest: async (club) => createMemberEntry(club, await createEvent()),
    approvalType: 'entry_confirmed',
  },
])('POST $path/decisions', ({ path, createRequest, approvalType }) => {
  function sendDecision(user, ids, decision) {
    return createClient(user)
      .post(`${path}/decisions`)
      .send({ ids, ...decision });
  }

  it('decides the given requests and no others', async () => {
    const { club, clubAdmin } = await createClubFixture();
    const [first, second, third] = [
      await createRequest(club),
      await createRequest(club),
      await createRequest(club),
    ];

    await sendDecision(clubAdmin, [first.id, third.id], APPROVAL);

    expect((await createClient(clubAdmin).get(path)).body.items).toMatchObject([{ id: second.id }]);
  });

  it('reports the outcome of each ID in request order', async () => {
    const { club, clubAdmin } = await createClubFixture();
    const pending = await createRequest(club);
    const approved = await createRequest(club);
    const rejected = await createRequest(club);
    const outOfScope = await createRequest((await createClubFixture()).club);
    await sendDecision(clubAdmin, [approved.id], APPROVAL);
    await sendDecision(clubAdmin, [rejected.id], REJECTION);
    const expectedResults = [
      { id: randomUUID(), outcome: 'not_found' },
      { id: outOfScope.id, outcome: 'forbidden' },
      { id: rejected.id, outcome: 'already_decided' },
      { id: approved.id, outcome: 'unchanged' },
      { id: pending.id, outcome: 'decided' },
    ];

    const response = await sendDecision(
      clubAdmin,
      expectedResults.map(({ id }) => id),
      APPROVAL,
    );

    expect(response.body.results).toEqual(expectedResults);
  });

  it.each([APPROVAL, REJECTION])('reports another admin’s earlier $decision as theirs', async (decision) => {
    const { club, clubAdmin } = await createClubFixture();
    const { id } = await createRequest(club);
    await sendDecision(await createClubAdmin(club), [id], decision);

    const response = await sendDecision(clubAdmin, [id], REJECTION);

    expect(response.body.results).toEqual([{ id, outcome: 'already_decided', isDecidedByOtherUser: true }]);
  });

  it('notifies the owner once of a repeated decision', async () => {
    const { club, clubAdmin } = await createClubFixture();
    const { id, owner } = await createRequest(club);

    await Promise.all([sendDecision(clubAdmin, [id, id], APPROVAL), sendDecision(clubAdmin, [id], APPROVAL)]);

    expect((await listNotificationTypes(owner)).filter((type) => type === approvalType)).toHaveLength(1);
  });

  it('applies one of two concurrent opposite decisions', async () => {
    const { club, clubAdmin } = await createClubFixture();
    const { id } = await createRequest(club);

    const responses = await Promise.all([
      sendDecision(clubAdmin, [id], APPROVAL),
      sendDecision(clubAdmin, [id], REJECTION),
    ]);

    expect(responses.map(({ body }) => body.results[0].outcome).sort()).toEqual([
      'already_decided',
      'decided',
    ]);
  });

  it.each([
    { field: 'reason', idCount: 1, decision: { decision: 'reject' } },
    { field: 'reason', idCount: 1, decision: { decision: 'reject', reason: ' No ' } },
    { field: 'ids', idCount: 0, decision: APPROVAL },
    { field: 'ids', idCount: 501, decision: APPROVAL },
  ])('names $field for $idCount IDs and $decision', async ({ field, idCount, decision }) => {
    const { clubAdmin } = await createClubFixture();
    const ids = Array.from({ length: idCount }, () => randomUUID());

    const response = await sendDecision(clubAdmin, ids, decision);

    expect(response.status).toBe(400);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('refuses the owner', async () => {
    const { id, owner } = await createRequest((await createClubFixture()).club);

    expect((await sendDecision(owner, [id], APPROVAL)).status).toBe(403);
  });
});

it('accepts 500 IDs in one call', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const entries = await createMemberEntries(club, await createEvent(), 20);
  const ids = Array.from({ length: 500 }, (_, index) => entries[index]?.id ?? randomUUID());

  const response = await createClient(clubAdmin)
    .post('/entry-requests/decisions')
    .send({ ids, ...APPROVAL });

  expect(response.body.results.filter(({ outcome }) => outcome === 'decided')).toHaveLength(20);
});

it('stores the reason of a bulk rejection on the entry', async () => {
  const { club, clubAdmin } = await createClubFixture();
  const { id, owner } = await createMemberEntry(club, await createEvent());

  await createClient(clubAdmin)
    .post('/entry-requests/decisions')
    .send({ ids: [id], ...REJECTION });

  const response = await createClient(owner).get(`/entries/${id}`);
  expect(response.body).toMatchObject({ status: 'rejected', rejectReason: REJECTION.reason });
});
