import { decideEntry } from '../../../src/features/approvals/entryDecisions.js';
import { checkInEntry } from '../../../src/features/checkIns/service.js';
import { dependencies, pool } from '../context.js';
import { createDistrict } from './association.js';
import { createConfirmedEntryFixture, type EntryFixtureOptions, submitEntry } from './entries.js';
import { createPaidEntryFixture } from './payments.js';
import { createDistrictOfficial, getSessionUser } from './users.js';

export async function submitConfirmedEntry(
  { owner, clubAdmin }: Record<'owner' | 'clubAdmin', { token: string }>,
  event: { id: string },
  skater: { id: string },
) {
  const { id } = await submitEntry(owner, event, skater);
  return decideEntry(dependencies, await getSessionUser(clubAdmin), id, { decision: 'approve' });
}

/** A confirmed entry with chest number 214, in an event of another district than its club's, and that event's official. */
export async function createCheckInFixture(options: EntryFixtureOptions = {}) {
  const eventDistrict = await createDistrict();
  const fixture = await createConfirmedEntryFixture({
    skater: { fullName: 'Ananya Rao', ...options.skater },
    event: { districtId: eventDistrict.id, ...options.event },
  });
  await pool.query('UPDATE entries SET chest_number = 214 WHERE id = $1', [fixture.entry.id]);
  return {
    ...fixture,
    eventDistrict,
    official: await createDistrictOfficial(eventDistrict),
    checkInPath: `/events/${fixture.event.id}/check-ins/${fixture.entry.id}`,
  };
}

/** A paid entry that its event's official has checked in, before regDeadline. */
export async function createCheckedInFixture(options: EntryFixtureOptions = {}) {
  const eventDistrict = await createDistrict();
  const official = await createDistrictOfficial(eventDistrict);
  const fixture = await createPaidEntryFixture({
    ...options,
    event: { districtId: eventDistrict.id, ...options.event },
  });
  const { event, entry, clubAdmin } = fixture;
  await decideEntry(dependencies, await getSessionUser(clubAdmin), entry.id, { decision: 'approve' });
  await checkInEntry(dependencies, await getSessionUser(official), { eventId: event.id, entryId: entry.id });
  return { ...fixture, official };
}
