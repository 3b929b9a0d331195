import { expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { runJobs } from '../support/context.js';
import { createStateAdmin, createSubmittedEntryFixture } from '../support/factories/index.js';

it('shows an event’s corrected title in the notifications of the event and of its entries', async () => {
  const { owner, event } = await createSubmittedEntryFixture({ event: { title: 'Wniter Cup' } });
  const organizerClient = createClient(await createStateAdmin());
  await organizerClient.patch(`/events/${event.id}`).send({ venue: 'City Rink' });
  await runJobs();

  await organizerClient.patch(`/events/${event.id}`).send({ title: 'Winter Cup' });

  const notification = { body: expect.stringContaining('Winter Cup') };
  expect((await createClient(owner).get('/notifications')).body.items).toMatchObject([
    notification,
    notification,
  ]);
});
