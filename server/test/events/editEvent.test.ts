import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import { runJobs } from '../support/context.js';
import {
  createEvent,
  createStateAdmin,
  createSubmittedEntryFixture,
  createUser,
  disablePayments,
} from '../support/factories/index.js';
import { patchEventAsStateAdmin } from '../support/requests.js';
import { listNotificationTypes } from '../support/storedNotifications.js';

it('changes only the fields in the request', async () => {
  const event = await createEvent({
    description: 'Bring a helmet',
    feeInr: 50_000,
    maxCategoriesPerEntry: 2,
  });

  const response = await patchEventAsStateAdmin(event, { venue: 'New Rink' });

  expect(response.body).toMatchObject({ ...event, venue: 'New Rink' });
});

it('clears an optional field that is null', async () => {
  const event = await createEvent({ description: 'Bring a helmet', maxCategoriesPerEntry: 2 });
  const changes = { description: null, maxCategoriesPerEntry: null };

  expect((await patchEventAsStateAdmin(event, changes)).body).toMatchObject(changes);
});

it('validates a change against the stored fields', async () => {
  const event = await createEvent({ endDate: '2027-02-14' });

  expect((await patchEventAsStateAdmin(event, { startDate: '2027-02-15' })).body.code).toBe(
    'end_before_start',
  );
});

it('answers 404 for an unknown event', async () => {
  expect((await patchEventAsStateAdmin({ id: randomUUID() }, { venue: 'New Rink' })).status).toBe(404);
});

it('refuses to edit a cancelled event', async () => {
  const event = await createEvent({ status: 'cancelled' });

  expect((await patchEventAsStateAdmin(event, { venue: 'New Rink' })).body.code).toBe('event_cancelled');
});

it('refuses to remove the last category of a published event', async () => {
  expect((await patchEventAsStateAdmin(await createEvent(), { categories: [] })).body.code).toBe(
    'event_needs_category',
  );
});

describe('version', () => {
  it('refuses an edit based on a stale version, and keeps the earlier edit', async () => {
    const event = await createEvent();
    await patchEventAsStateAdmin(event, { venue: 'First Rink', version: 1 });

    const response = await patchEventAsStateAdmin(event, { venue: 'Second Rink', version: 1 });

    const { body: storedEvent } = await createClient(await createUser()).get(`/events/${event.id}`);
    expect(response).toMatchObject({ status: 409, body: { code: 'event_version_stale' } });
    expect(storedEvent).toMatchObject({ venue: 'First Rink', version: 2 });
  });

  it('accepts one of several concurrent edits based on one version', async () => {
    const event = await createEvent();
    const client = createClient(await createStateAdmin());
    const venues = ['Rink A', 'Rink B', 'Rink C', 'Rink D'];
    // Opens the pool's connections first; otherwise the first edit commits while the others still connect.
    await Promise.all(venues.map(() => client.get(`/events/${event.id}`)));

    const responses = await Promise.all(
      venues.map((venue) => client.patch(`/events/${event.id}`).send({ venue, version: 1 })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409, 409, 409]);
  });
});

describe('while payments are off', () => {
  it('refuses to add a fee to a published event', async () => {
    disablePayments();

    expect((await patchEventAsStateAdmin(await createEvent(), { feeInr: 50_000 })).body.code).toBe(
      'event_fee_unavailable',
    );
  });

  it('accepts a fee on a draft', async () => {
    disablePayments();

    expect(
      (await patchEventAsStateAdmin(await createEvent({ status: 'draft' }), { feeInr: 50_000 })).status,
    ).toBe(200);
  });

  it('accepts a new venue for an event that already has a fee', async () => {
    disablePayments();

    expect(
      (await patchEventAsStateAdmin(await createEvent({ feeInr: 50_000 }), { venue: 'New Rink' })).status,
    ).toBe(200);
  });
});

describe('notifications', () => {
  it.each([
    { startDate: '2027-02-13' },
    { endDate: '2027-02-15' },
    { venue: 'New Rink' },
    { regDeadline: '2027-02-06T18:29:00Z' },
    { schedule: [{ startsAt: '2027-02-12T01:00:00Z', title: 'Reporting' }] },
  ])('notifies an entrant of %j', async (changes) => {
    const { event, owner } = await createSubmittedEntryFixture();

    await patchEventAsStateAdmin(event, changes);
    await runJobs();

    expect(await listNotificationTypes(owner)).toEqual(['entry_pending_club', 'event_changed']);
  });

  it('notifies nobody when the whole event is sent with only a new description', async () => {
    const schedule = [{ startsAt: '2027-02-12T01:00:00.000Z', title: 'Reporting' }];
    const { event, owner } = await createSubmittedEntryFixture({ event: { schedule } });

    await patchEventAsStateAdmin(event, {
      ...event,
      regDeadline: '2027-02-05T23:59:00+05:30',
      description: 'Bring water',
    });
    await runJobs();

    expect(await listNotificationTypes(owner)).toEqual(['entry_pending_club']);
  });

  it('does not notify the owner of a withdrawn entry', async () => {
    const { event, entry, owner } = await createSubmittedEntryFixture();
    await createClient(owner).post(`/entries/${entry.id}/withdraw`);

    await patchEventAsStateAdmin(event, { venue: 'New Rink' });
    await runJobs();

    expect(await listNotificationTypes(owner)).not.toContain('event_changed');
  });
});
