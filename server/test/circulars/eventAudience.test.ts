import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { clock, runJobs } from '../support/context.js';
import {
  createCircular,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUpiEntryFixture,
  expirePaymentWindows,
  submitEntry,
  submitTransfer,
} from '../support/factories/index.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

const STEPS = {
  publish: async (fixture) => {
    fixture.circular = await createCircular({ eventId: fixture.event.id });
    await runJobs();
  },
  withdraw: ({ owner, entry }) => createClient(owner).post(`/entries/${entry.id}/withdraw`).expect(200),
  reject: ({ clubAdmin, entry }) =>
    createClient(clubAdmin)
      .post(`/entries/${entry.id}/decision`)
      .send({ decision: 'reject', reason: 'Not ready' })
      .expect(200),
  reenter: ({ owner, event, skater }) => submitEntry(owner, event, skater),
  cancel: async ({ event }) =>
    createClient(await createStateAdmin())
      .post(`/events/${event.id}/cancel`)
      .send({ reason: 'Heavy rain' })
      .expect(200),
};

it.each([
  { stepNames: ['withdraw', 'publish'], isNotified: false, isReadable: false },
  { stepNames: ['reject', 'publish'], isNotified: false, isReadable: false },
  { stepNames: ['reject', 'publish', 'cancel'], isNotified: false, isReadable: false },
  { stepNames: ['withdraw', 'cancel', 'publish'], isNotified: false, isReadable: false },
  { stepNames: ['withdraw', 'publish', 'reenter'], isNotified: false, isReadable: true },
  { stepNames: ['publish', 'withdraw'], isNotified: true, isReadable: true },
  { stepNames: ['publish', 'cancel'], isNotified: true, isReadable: true },
  { stepNames: ['cancel', 'publish'], isNotified: true, isReadable: true },
])(
  'after $stepNames, an entrant has isNotified=$isNotified and isReadable=$isReadable',
  async ({ stepNames, isNotified, isReadable }) => {
    const fixture = { ...(await createSubmittedEntryFixture()), circular: { id: '' } };
    const client = createClient(fixture.owner);

    for (const stepName of stepNames) await STEPS[stepName](fixture);

    expect((await listNotificationTypes(fixture.owner)).includes('circular_published')).toBe(isNotified);
    expect((await client.get(`/circulars/${fixture.circular.id}`)).status).toBe(isReadable ? 200 : 403);
    expect((await client.get('/circulars')).body.items).toHaveLength(isReadable ? 1 : 0);
  },
);

it('lets the owner of an expired entry read an announcement once a reported payment reinstates the entry', async () => {
  const { owner, event, entry } = await createUpiEntryFixture();
  await expirePaymentWindows();
  const path = `/circulars/${(await createCircular({ eventId: event.id })).id}`;
  await createClient(owner).get(path).expect(403);
  clock.advanceMinutes(1);

  await submitTransfer(owner, [entry]);

  await createClient(owner).get(path).expect(200);
});
