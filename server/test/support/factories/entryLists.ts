import { decideEntry } from '../../../src/features/approvals/entryDecisions.js';
import { clock, dependencies, pool } from '../context.js';
import { createClubFixture, createMember } from './approvals.js';
import { createClub } from './association.js';
import { submitEntry } from './entries.js';
import { buildCategory, createEvent, type EventOptions } from './events.js';
import type { SkaterOptions } from './skaters.js';
import { createDistrictOfficial, createStateAdmin, createUser, getSessionUser } from './users.js';

const GIVEN_NAMES = ['Ananya', 'Bhavana', 'ಚಾರ್ವಿ', 'Dhruv', 'Esha', 'Fathima', 'ಶ್ರೀಲಕ್ಷ್ಮೀ', 'Kiran', 'Rohan'];
const FAMILY_NAMES = [
  'Rao',
  'Hegde',
  'Naik',
  'ಕುಲಕರ್ಣಿ',
  'Murthy',
  'Khan',
  'ಶಾಸ್ತ್ರಿ',
  'Gowda',
  'D’Souza',
  'Patil',
];
const CLUB_NAMES = [
  'Udupi Rollers',
  'Belagavi Blades Roller Skating and Sports Academy',
  'Dharwad Gliders',
  'ಹಾಸನ ಸ್ಕೇಟಿಂಗ್ ಕ್ಲಬ್',
];
const RACE_NAMES = ['200 m', '500 m', '1,000 m', 'Road 3,000 m', 'Relay', 'Elimination'];

/** A district event, its organizer, and the club "Mysuru Wheelers" with its admin. */
export async function createEntryListFixture(options: EventOptions = {}) {
  const fixture = await createClubFixture({ name: 'Mysuru Wheelers' });
  const event = await createEvent({ districtId: fixture.district.id, ...options });
  return { ...fixture, event, official: await createDistrictOfficial(fixture.district) };
}

/** A new member's entry in a fee-free event. It is confirmed unless `isUndecided` is set. */
export async function createListedEntry(
  club: { id: string; districtId: string },
  event: { id: string },
  options: SkaterOptions & { categoryCodes?: string[]; isUndecided?: boolean } = {},
) {
  const { categoryCodes, isUndecided, ...skaterOptions } = options;
  const member = await createMember(club, skaterOptions);
  const entry = await submitEntry(member.owner, event, member, categoryCodes);
  if (!isUndecided) {
    await decideEntry(dependencies, await getSessionUser(await createStateAdmin()), entry.id, {
      decision: 'approve',
    });
  }
  return { id: entry.id, skaterId: member.id, owner: member.owner };
}

/** Marks the event's first `entryCount` confirmed entries, by chest number, as checked in. */
export async function markEntriesCheckedIn(event: { id: string }, entryCount: number) {
  await pool.query(
    `UPDATE entries SET checked_in_at = $3, checked_in_by = created_by WHERE id IN (
      SELECT id FROM entries WHERE event_id = $1 AND status = 'confirmed' ORDER BY chest_number LIMIT $2
    )`,
    [event.id, entryCount, clock.getCurrentTime()],
  );
}

/**
 * An event with `entryCount` confirmed entries from five clubs, each in two of six categories, with names in both
 * scripts. The rows are inserted in one statement, because the services would take minutes.
 */
export async function createLargeEventFixture(entryCount: number) {
  const categories = RACE_NAMES.map((name, index) =>
    buildCategory({ code: `R${index}`, name: `U14 ${name}` }),
  );
  const fixture = await createEntryListFixture({ title: 'State Speed Championship', categories });
  const districtId = fixture.district.id;
  const clubs = [
    fixture.club,
    ...(await Promise.all(CLUB_NAMES.map((name) => createClub({ name, districtId })))),
  ];
  const records = Array.from({ length: entryCount }, (_, index) => ({
    name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`,
    clubId: clubs[Math.floor(index / 7) % clubs.length].id,
    codes: [`R${index % 4}`, `R${4 + (index % 2)}`],
    index,
  }));

  await pool.query(
    `WITH records AS (
      SELECT gen_random_uuid() AS id, * FROM json_to_recordset($1) AS (name text, "clubId" uuid, codes text[], index integer)
    ), inserted_skaters AS (
      INSERT INTO skaters (
        id, owner_user_id, full_name, dob, gender, disciplines, district_id, club_id, membership_status,
        registration_no, created_at
      )
      SELECT id, $2, name, DATE '2013-06-01' + index % 1000, 'female', '{speed}', $3, "clubId", 'approved',
        'RB-' || lpad(nextval('registration_numbers')::text, 6, '0'), $5
      FROM records
    )
    INSERT INTO entries (event_id, skater_id, club_id, category_codes, status, fee_paise, created_by, created_at, updated_at)
    SELECT $4, id, "clubId", codes, 'confirmed', 0, $2, $5, $5 FROM records`,
    [JSON.stringify(records), (await createUser()).id, districtId, fixture.event.id, clock.getCurrentTime()],
  );
  // The planner has no statistics for rows this new, and would join them with nested loops.
  await pool.query('ANALYZE entries, skaters');
  return { ...fixture, clubs };
}
