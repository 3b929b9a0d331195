import { assertAllowed } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { ERROR_CATALOG } from '../../locales/errors/index.js';
import type { Language } from '../../locales/language.js';
import { getAssociationDate } from '../../time/calendar.js';
import { addDobRange, calculateCompetitionAge } from '../events/categoryRules.js';
import { readVisibleEvent } from '../events/reads.js';
import { readOwnSkaters } from '../skaters/reads.js';
import { evaluateEligibility } from './eligibility.js';
import { isPaymentOverdue } from './expiry.js';
import {
  getEntryWithVisibility,
  listActiveEntriesOfSkaters,
  listEntries,
  listEntryHistory,
} from './queries.js';
import type { Eligibility, Entry, EntryDetail, EntryListQuery } from './schemas.js';

export function readEntries(
  { pool, clock }: Dependencies,
  user: SessionUser,
  query: EntryListQuery,
): Promise<Page<Entry>> {
  return listEntries(pool, user, query, getAssociationDate(clock.getCurrentTime()));
}

export async function readEntry(
  { pool }: Dependencies,
  user: SessionUser,
  entryId: string,
): Promise<EntryDetail> {
  const { entry, isVisible, hasIdentityChange } = await getEntryWithVisibility(pool, user, entryId);
  assertAllowed(isVisible);
  return {
    ...entry,
    hasIdentityChange,
    history: await listEntryHistory(pool, entryId, { hasActorNames: entry.ownerUserId !== user.id }),
  };
}

export async function readEligibility(
  dependencies: Dependencies,
  user: SessionUser,
  eventId: string,
  language: Language,
): Promise<Page<Eligibility>> {
  const { pool, clock } = dependencies;
  const event = await readVisibleEvent(pool, user, eventId);
  const { items: skaters } = await readOwnSkaters(dependencies, user);
  const activeEntries = await listActiveEntriesOfSkaters(
    pool,
    skaters.map((skater) => skater.id),
    eventId,
  );
  const now = clock.getCurrentTime();

  const items = skaters.map((skater): Eligibility => {
    const activeEntry = activeEntries.find(
      (entry) => entry.skaterId === skater.id && !isPaymentOverdue(entry, now),
    );
    const { categories, refusalCode } = evaluateEligibility({
      event,
      skater,
      hasActiveEntry: activeEntry !== undefined,
      now,
    });
    return {
      skaterId: skater.id,
      fullName: skater.fullName,
      thumbnailUrl: skater.thumbnailUrl,
      age: calculateCompetitionAge(skater.dob, event),
      categories: categories.map((category) => addDobRange(category, event)),
      refusal: refusalCode && { code: refusalCode, message: ERROR_CATALOG[refusalCode][language] },
      activeEntry: activeEntry
        ? { id: activeEntry.id, status: activeEntry.status, paymentState: activeEntry.paymentState }
        : null,
    };
  });
  return { items, nextCursor: null };
}
