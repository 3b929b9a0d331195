import { expect, it } from 'vitest';

import { runInTransaction } from '../../src/database/transaction.js';
import { lockEntry } from '../../src/features/entries/lockQueries.js';
import { type EntryStatus, entryStatusSchema } from '../../src/features/entries/statuses.js';
import { transitionEntries } from '../../src/features/entries/transitions.js';
import { createClient } from '../support/api.js';
import { clock, pool } from '../support/context.js';
import { createSubmittedEntryFixture } from '../support/factories/index.js';

async function forceTransition(entryId: string, previousStatus: EntryStatus, status: EntryStatus) {
  await pool.query('UPDATE entries SET status = $1 WHERE id = $2', [previousStatus, entryId]);
  await runInTransaction(pool, async (client) => {
    const change = { status, actorId: null, changedAt: clock.getCurrentTime() };
    await transitionEntries(client, [await lockEntry(client, entryId)], change);
  });
}

it.each<[EntryStatus, EntryStatus[]]>([
  ['pending_payment', ['pending_club', 'withdrawn', 'cancelled']],
  ['pending_club', ['pending_payment', 'confirmed', 'rejected', 'withdrawn', 'cancelled']],
  ['confirmed', ['pending_payment', 'withdrawn', 'cancelled']],
  ['rejected', ['cancelled']],
  ['withdrawn', ['pending_payment', 'pending_club', 'cancelled']],
  ['cancelled', ['cancelled']],
])('moves an entry from %s to %j only', async (previousStatus, expectedStatuses) => {
  const { entry } = await createSubmittedEntryFixture();

  for (const status of entryStatusSchema.options) {
    const transition = forceTransition(entry.id, previousStatus, status);
    if (expectedStatuses.includes(status)) {
      await expect(transition).resolves.toBeUndefined();
    } else {
      await expect(transition).rejects.toThrow(
        `Invalid entry transition: entryId=${entry.id} from=${previousStatus} to=${status}`,
      );
    }
  }
});

it('keeps each status and its time in the history', async () => {
  const { entry, owner, clubAdmin } = await createSubmittedEntryFixture();
  clock.advanceMinutes(10);
  await createClient(clubAdmin).post(`/entries/${entry.id}/decision`).send({ decision: 'approve' });
  clock.advanceMinutes(10);
  await createClient(owner).post(`/entries/${entry.id}/withdraw`);

  const response = await createClient(owner).get(`/entries/${entry.id}`);

  expect(response.body.history).toMatchObject([
    { status: 'pending_club', statusCause: null, createdAt: '2027-02-02T04:00:00.000Z' },
    { status: 'confirmed', statusCause: null, createdAt: '2027-02-02T04:10:00.000Z' },
    { status: 'withdrawn', statusCause: null, createdAt: '2027-02-02T04:20:00.000Z' },
  ]);
});
