import { expect, it, vi } from 'vitest';

import { runInTransaction } from '../../src/database/transaction.js';
import { lockStateAdmins } from '../../src/features/roles/service.js';
import { getUser } from '../../src/features/users/queries.js';
import { insertRoleGrant, listRoleHolderIds } from '../../src/features/users/roleQueries.js';
import { createClient } from '../support/api.js';
import { pool } from '../support/context.js';
import { countBlockedSessions } from '../support/databases.js';
import {
  createClub,
  createClubAdmin,
  createEntryFixture,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
  submitEntry,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function revokeFirstRole(actor, user) {
  const { roleGrants } = await getUser(pool, user.id);
  return createClient(actor).delete(`/users/${user.id}/roles/${roleGrants[0].id}`);
}

it('applies a revocation to the next request of an existing session', async () => {
  const club = await createClub();
  const clubAdmin = await createClubAdmin(club);
  await revokeFirstRole(await createStateAdmin(), clubAdmin);

  const response = await createClient(clubAdmin)
    .patch(`/clubs/${club.id}`)
    .send({ address: 'University Rink' });

  expect(response.status).toBe(403);
});

it('removes the notifications that name a club’s skaters from its former admin only', async () => {
  const { club, clubAdmin, owner, event, skater } = await createEntryFixture();
  const remainingAdmin = await createClubAdmin(club);
  await submitEntry(owner, event, skater);

  await revokeFirstRole(await createStateAdmin(), clubAdmin);

  expect(await listNotificationTypes(clubAdmin)).toEqual([]);
  expect(await listNotificationTypes(remainingAdmin)).toEqual(['entry_requested']);
});

it.each([
  ['another club', async () => ({ role: 'club_admin', clubId: (await createClub()).id }), []],
  ['the state', async () => ({ role: 'state_admin' }), ['entry_queue_reassigned', 'entry_requested']],
])(
  'keeps a former club’s notifications only in scope, for a user with a role in %s',
  async (_scope, createRole, expectedTypes) => {
    const { clubAdmin } = await createSubmittedEntryFixture();
    const { roleGrants } = await getUser(pool, clubAdmin.id);
    await insertRoleGrant(pool, clubAdmin.id, await createRole());

    await createClient(await createStateAdmin()).delete(`/users/${clubAdmin.id}/roles/${roleGrants[0].id}`);

    expect(await listNotificationTypes(clubAdmin)).toEqual(expectedTypes);
  },
);

it('lets a state admin revoke their own role while another one remains', async () => {
  const stateAdmin = await createStateAdmin();
  await createStateAdmin();

  const response = await revokeFirstRole(stateAdmin, stateAdmin);

  expect(response.body.roles).toEqual([]);
});

it('refuses to revoke the last state admin', async () => {
  const stateAdmin = await createStateAdmin();

  const response = await revokeFirstRole(stateAdmin, stateAdmin);

  expect(response.body.code).toBe('last_state_admin');
  expect(await listRoleHolderIds(pool, { role: 'state_admin' })).toEqual([stateAdmin.id]);
});

it('keeps one state admin when the last two revoke each other concurrently', async () => {
  const [firstAdmin, secondAdmin] = [await createStateAdmin(), await createStateAdmin()];

  // Holding the lock makes both requests pass authorization before either one commits.
  const pendingResponses = await runInTransaction(pool, async (client) => {
    await lockStateAdmins(client);
    const requests = [revokeFirstRole(firstAdmin, secondAdmin), revokeFirstRole(secondAdmin, firstAdmin)];
    await vi.waitUntil(async () => (await countBlockedSessions()) === 2, { timeout: 20_000 });
    return requests;
  });
  const responses = await Promise.all(pendingResponses);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(await listRoleHolderIds(pool, { role: 'state_admin' })).toHaveLength(1);
});

it('does not revoke a self-service role', async () => {
  const response = await revokeFirstRole(await createStateAdmin(), await createUser());

  expect(response.status).toBe(404);
});

it('does not revoke a grant through the ID of another user', async () => {
  const stateAdmin = await createStateAdmin();
  const { roleGrants } = await getUser(pool, stateAdmin.id);
  const otherUser = await createUser();

  const response = await createClient(stateAdmin).delete(`/users/${otherUser.id}/roles/${roleGrants[0].id}`);

  expect(response.status).toBe(404);
});
