import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, runJobs } from '../support/context.js';
import {
  buildEntryBody,
  createConfirmedEntryFixture,
  createSubmittedEntryFixture,
  createUnpaidEntryFixture,
} from '../support/factories/index.js';
import { fetchEntry } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const DAY_AFTER_EVENT = '2027-02-15T04:00:00Z';

describe('an unpaid entry', () => {
  it('stays pending_payment until the last second of its 30 minutes', async () => {
    const { owner, entry } = await createUnpaidEntryFixture();
    clock.advanceSeconds(30 * 60 - 1);

    await runJobs();

    expect((await fetchEntry(owner, entry)).status).toBe('pending_payment');
  });

  it('is withdrawn after 30 minutes', async () => {
    const { owner, entry } = await createUnpaidEntryFixture();
    clock.advanceMinutes(30);

    await runJobs();

    expect(await fetchEntry(owner, entry)).toMatchObject({
      status: 'withdrawn',
      statusCause: 'payment_expired',
    });
  });

  it('expires once when several instances run the job', async () => {
    const { owner } = await createUnpaidEntryFixture();
    clock.advanceMinutes(30);

    await Promise.all([runJobs(), runJobs(), runJobs()]);

    expect(await listNotificationTypes(owner)).toEqual(['entry_payment_expired', 'entry_pending_payment']);
  });

  it('stops blocking eligibility after 30 minutes, before the job has run', async () => {
    const { owner, event } = await createUnpaidEntryFixture();
    clock.advanceMinutes(30);

    const response = await createClient(owner).get(`/events/${event.id}/eligibility`);

    expect(response.body.items).toMatchObject([{ refusal: null, activeEntry: null }]);
  });

  it('is expired by a new entry after 30 minutes, before the job has run', async () => {
    const { owner, event, skater, entry } = await createUnpaidEntryFixture();
    clock.advanceMinutes(30);

    await createClient(owner).post('/entries').send(buildEntryBody(event, skater)).expect(201);

    expect(await fetchEntry(owner, entry)).toMatchObject({
      status: 'withdrawn',
      statusCause: 'payment_expired',
    });
  });
});

describe('after the event’s endDate', () => {
  it('rejects an undecided entry and notifies its owner once', async () => {
    const { owner, entry } = await createSubmittedEntryFixture();
    clock.setCurrentTime(DAY_AFTER_EVENT);

    await Promise.all([runJobs(), runJobs()]);

    expect(await fetchEntry(owner, entry)).toMatchObject({
      status: 'rejected',
      statusCause: 'approval_expired',
      rejectReason: 'Not approved before the event',
      decidedBy: null,
    });
    expect(await listNotificationTypes(owner)).toEqual(['entry_approval_expired', 'entry_pending_club']);
  });

  it('keeps a confirmed entry', async () => {
    const { owner, entry } = await createConfirmedEntryFixture();
    clock.setCurrentTime(DAY_AFTER_EVENT);

    await runJobs();

    expect((await fetchEntry(owner, entry)).status).toBe('confirmed');
  });

  it('refuses an approval before the job has run', async () => {
    const { owner, clubAdmin, entry } = await createSubmittedEntryFixture();
    clock.setCurrentTime(DAY_AFTER_EVENT);

    await createClient(clubAdmin)
      .post(`/entries/${entry.id}/decision`)
      .send({ decision: 'approve' })
      .expect(409);

    expect((await fetchEntry(owner, entry)).statusCause).toBe('approval_expired');
  });
});
