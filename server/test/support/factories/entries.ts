import { randomUUID } from 'node:crypto';

import { decideEntry } from '../../../src/features/approvals/entryDecisions.js';
import { createEntry } from '../../../src/features/entries/service.js';
import { cancelEvent } from '../../../src/features/eventManagement/statusChanges.js';
import { dependencies } from '../context.js';
import { createEvent, type EventOptions } from './events.js';
import { createMembershipFixture, type SkaterOptions } from './skaters.js';
import { createStateAdmin, getSessionUser } from './users.js';

export type EntryFixtureOptions = { event?: EventOptions; skater?: SkaterOptions };

export function buildEntryBody(event: { id: string }, skater: { id: string }, categoryCodes = ['U14']) {
  return { id: randomUUID(), eventId: event.id, skaterId: skater.id, categoryCodes };
}

/** Everything that an entry needs: an open event, and an eligible member of a club that has an admin. */
export async function createEntryFixture(options: EntryFixtureOptions = {}) {
  return { ...(await createMembershipFixture(options.skater)), event: await createEvent(options.event) };
}

export async function submitEntry(
  owner: { token: string },
  event: { id: string },
  skater: { id: string },
  categoryCodes?: string[],
) {
  return createEntry(dependencies, await getSessionUser(owner), buildEntryBody(event, skater, categoryCodes));
}

/** The entry is `pending_club`, or `pending_payment` when the event has a fee. */
export async function createSubmittedEntryFixture(options?: EntryFixtureOptions) {
  const fixture = await createEntryFixture(options);
  return { ...fixture, entry: await submitEntry(fixture.owner, fixture.event, fixture.skater) };
}

export async function createConfirmedEntryFixture(options?: EntryFixtureOptions) {
  const fixture = await createSubmittedEntryFixture(options);
  const clubAdmin = await getSessionUser(fixture.clubAdmin);
  return {
    ...fixture,
    entry: await decideEntry(dependencies, clubAdmin, fixture.entry.id, { decision: 'approve' }),
  };
}

/** The club rejected the entry, and then its event was cancelled. */
export async function createCancelledRejectionFixture(options?: EntryFixtureOptions) {
  const fixture = await createSubmittedEntryFixture(options);
  const stateAdmin = await getSessionUser(await createStateAdmin());
  await decideEntry(dependencies, stateAdmin, fixture.entry.id, {
    decision: 'reject',
    reason: 'Not training this season',
  });
  await cancelEvent(dependencies, stateAdmin, fixture.event.id, { reason: 'The rink is flooded' });
  return fixture;
}
