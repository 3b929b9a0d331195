import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, runJobs } from '../support/context.js';
import {
  approveTransfer,
  createDistrict,
  createDistrictOfficial,
  createReceivedTransferFixture,
  createStateAdmin,
  createTransferFixture,
  rejectTransfer,
  submitSiblingEntry,
  submitTransfer,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

async function listTransfers({ organizer, event }, query = {}) {
  return (await createClient(organizer).get(`/events/${event.id}/transfers`).query(query)).body;
}

async function addTransfer(fixture) {
  clock.advanceMinutes(1);
  return submitTransfer(fixture.owner, [await submitSiblingEntry(fixture)]);
}

describe('list', () => {
  it('pages the reported transfers oldest first, with their count and sum', async () => {
    const fixture = await createTransferFixture();
    await approveTransfer(fixture.organizer, await addTransfer(fixture));
    const lastTransfer = await addTransfer(fixture);

    const firstPage = await listTransfers(fixture, { status: 'reported', limit: 1 });
    const secondPage = await listTransfers(fixture, {
      status: 'reported',
      limit: 1,
      cursor: firstPage.nextCursor,
    });

    expect(firstPage).toMatchObject({
      items: [{ id: fixture.transfer.id }],
      transferCount: 2,
      totalPaise: 150_000,
    });
    expect(secondPage).toMatchObject({ items: [{ id: lastTransfer.id }], nextCursor: null });
  });

  it.each(['gowda kavya', '012345678901', '0123 4567 8901', 'UTR: 012345678901', '8901'])(
    'finds a transfer by %s',
    async (search) => {
      const fixture = await createTransferFixture({
        skater: { fullName: 'Kavya Gowda' },
        reference: '012345678901',
      });
      await addTransfer(fixture);

      expect((await listTransfers(fixture, { search })).items).toMatchObject([{ id: fixture.transfer.id }]);
    },
  );

  it('finds a transfer by its payer’s name', async () => {
    const fixture = await createTransferFixture();
    await createClient(fixture.owner).patch('/me').send({ name: 'Meenakshi Rao' });

    expect((await listTransfers(fixture, { search: 'meenakshi' })).items).toHaveLength(1);
  });

  it('keeps only the reference and amount after the payer deletes their account', async () => {
    const fixture = await createTransferFixture();
    await rejectTransfer(fixture.organizer, fixture.transfer, 'Ask Meenakshi for a screenshot');

    await createClient(fixture.owner).delete('/me');

    expect((await listTransfers(fixture)).items).toMatchObject([
      {
        reference: fixture.transfer.reference,
        amountPaise: 75_000,
        payerName: null,
        payerContact: null,
        rejectReason: null,
        entries: [{ skaterName: null }],
      },
    ]);
  });
});

describe('Manage', () => {
  it('marks the entries with a reported transfer in the entry list', async () => {
    const fixture = await createTransferFixture({ skater: { fullName: 'Ananya Rao' } });
    await submitSiblingEntry(fixture, { fullName: 'Arjun Rao' });

    const { body } = await createClient(fixture.organizer).get(`/events/${fixture.event.id}/entries`);

    expect(body.items.map((entry) => entry.paymentState)).toEqual(['verifying', 'due']);
  });

  it('marks an entry with a reported transfer in all records', async () => {
    await createTransferFixture();

    const { body } = await createClient(await createStateAdmin()).get('/records/entries');

    expect(body.items).toMatchObject([{ status: 'pending_payment', paymentState: 'verifying' }]);
  });

  it('counts the reported transfers of the organizer’s events', async () => {
    const fixture = await createTransferFixture();
    await addTransfer(fixture);
    await approveTransfer(fixture.organizer, await addTransfer(fixture));
    await createTransferFixture();
    const client = createClient(fixture.organizer);

    expect((await client.get('/me/waiting-count')).body.waitingCount).toBe(2);
    expect((await client.get('/overview')).body.queues.transferQueues).toEqual([
      { eventId: fixture.event.id, eventTitle: fixture.event.title, transferCount: 2, totalPaise: 150_000 },
    ]);
  });
});

describe('reminder', () => {
  it('goes to the event’s organizers once a day', async () => {
    const { organizer, clubAdmin } = await createTransferFixture();
    const users = [
      organizer,
      await createStateAdmin(),
      await createDistrictOfficial(await createDistrict()),
      clubAdmin,
    ];

    await Promise.all([runJobs(), runJobs()]);
    clock.advanceMinutes(24 * 60);
    await runJobs();

    const reminders = ['transfer_queue_reminder', 'transfer_queue_reminder'];
    expect(await Promise.all(users.map(listNotificationTypes))).toEqual([reminders, reminders, [], []]);
  });

  it('is not sent when no transfer waits', async () => {
    const { organizer } = await createReceivedTransferFixture();

    await runJobs();

    expect(await listNotificationTypes(organizer)).toEqual([]);
  });
});
