import { assertClubOrDistrictScope, assertClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { mapPage, type Page, type PageQuery } from '../../http/pagination.js';
import { buildSkaterSummary } from '../approvals/skaterSummaries.js';
import { getClub } from '../clubs/queries.js';
import { findRefusalCode } from '../entries/eligibility.js';
import { readVisibleEvent } from '../events/reads.js';
import {
  type EntryCandidate,
  listEntryCandidates,
  listMembers,
  listOpenEvents,
  type OpenEventRow,
} from './queries.js';
import type { ClubEventParams, Member, OpenEvent, OpenEventQuery, RosterQuery } from './schemas.js';

export async function readRoster(
  dependencies: Dependencies,
  user: SessionUser,
  clubId: string,
  query: RosterQuery,
): Promise<Page<Member>> {
  assertClubOrDistrictScope(user, await getClub(dependencies.pool, clubId));
  const page = await listMembers(dependencies.pool, clubId, query);
  return mapPage(page, (member) => buildSkaterSummary(dependencies, member));
}

export async function readOpenEvents(
  { pool, clock }: Dependencies,
  user: SessionUser,
  clubId: string,
  query: OpenEventQuery,
): Promise<Page<OpenEvent>> {
  assertClubScope(user, clubId);
  const now = clock.getCurrentTime();
  const page = await listOpenEvents(pool, clubId, query, now);
  const eventIds = page.items.map((event) => event.id);
  const candidates = await listEntryCandidates(pool, clubId, eventIds);

  return mapPage(page, ({ categories, ...event }) => {
    const members = filterUnenteredMembers(candidates, { ...event, categories }, now);
    return { ...event, unenteredCount: members.length, remindableCount: members.filter(isRemindable).length };
  });
}

export async function readUnenteredMembers(
  dependencies: Dependencies,
  user: SessionUser,
  { clubId, eventId }: ClubEventParams,
  query: PageQuery,
): Promise<Page<Member>> {
  const { pool, clock } = dependencies;
  assertClubScope(user, clubId);
  const event = await readVisibleEvent(pool, user, eventId);
  const candidates = await listEntryCandidates(pool, clubId, [eventId]);
  const skaterIds = filterUnenteredMembers(candidates, event, clock.getCurrentTime()).map(({ id }) => id);

  const page = await listMembers(pool, clubId, { ...query, skaterIds });
  return mapPage(page, (member) => buildSkaterSummary(dependencies, member));
}

export function isRemindable({ ownerUserId }: EntryCandidate): boolean {
  return ownerUserId !== null;
}

/** Returns the `candidates` whose entry in `event` would be accepted at `now`. */
export function filterUnenteredMembers(
  candidates: EntryCandidate[],
  event: Omit<OpenEventRow, 'isRemindedToday'>,
  now: Date,
): EntryCandidate[] {
  return candidates.filter((skater) => {
    const hasActiveEntry = skater.enteredEventIds.includes(event.id);
    return findRefusalCode({ event, skater, hasActiveEntry, now }) === null;
  });
}
