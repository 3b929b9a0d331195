import { isDeepStrictEqual } from 'node:util';

import type { PoolClient } from 'pg';

import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { assertDistrictActive } from '../districts/service.js';
import { listActiveEntrants } from '../entries/queries.js';
import { matchesCategory } from '../events/categoryRules.js';
import type { EventContent } from '../events/queries.js';
import { assertAttachable } from '../files/attachments.js';

const MAX_LISTED_SKATER_COUNT = 10;
const ELIGIBILITY_FIELDS = ['startDate', 'categories', 'maxCategoriesPerEntry'] as const;

export function hasChangedField(
  event: EventContent,
  storedEvent: EventContent,
  fields: readonly (keyof EventContent)[],
): boolean {
  return fields.some((field) => !isDeepStrictEqual(event[field], storedEvent[field]));
}

export async function assertValidContent(
  client: PoolClient,
  user: SessionUser,
  event: EventContent,
  storedEvent?: EventContent,
): Promise<void> {
  if (event.endDate < event.startDate) throw new RequestError('end_before_start', { field: 'endDate' });
  if (getAssociationDate(new Date(event.regDeadline)) > event.endDate) {
    throw new RequestError('deadline_after_event', { field: 'regDeadline' });
  }
  if (event.districtId && event.districtId !== storedEvent?.districtId) {
    await assertDistrictActive(client, event.districtId);
  }
  await assertAttachable(client, user, {
    sources: event.documents,
    storedSources: storedEvent?.documents ?? [],
    field: 'documents',
  });
}

export function assertHasCategory({ categories }: EventContent): void {
  if (categories.length === 0) throw new RequestError('event_needs_category', { field: 'categories' });
}

export function assertFeeCollectable(
  { paymentProvider }: Dependencies,
  { feePaise, payee }: EventContent,
): void {
  if (feePaise > 0 && !payee && !paymentProvider)
    throw new RequestError('event_fee_unavailable', { field: 'feeInr' });
}

/** Refuses an edit after which an active entry could not have been made, and names the skaters. */
export async function assertEntriesStayValid(
  client: PoolClient,
  event: EventContent,
  storedEvent: EventContent,
): Promise<void> {
  if (!hasChangedField(event, storedEvent, ELIGIBILITY_FIELDS)) return;
  const entrants = await listActiveEntrants(client, event.id);

  const categoriesByCode = new Map(event.categories.map((category) => [category.code, category]));
  const ineligibleEntrants = entrants.filter((entrant) =>
    entrant.categoryCodes.some((code) => {
      const category = categoriesByCode.get(code);
      return !category || !matchesCategory(entrant, category, event);
    }),
  );
  if (ineligibleEntrants.length > 0) {
    throw new RequestError('event_edit_breaks_entries', {
      parameters: { skaterNames: formatSkaterNames(ineligibleEntrants) },
    });
  }

  const categoryLimit = event.maxCategoriesPerEntry ?? Infinity;
  const entrantsOverLimit = entrants.filter((entrant) => entrant.categoryCodes.length > categoryLimit);
  if (entrantsOverLimit.length > 0) {
    throw new RequestError('event_limit_breaks_entries', {
      field: 'maxCategoriesPerEntry',
      parameters: { skaterNames: formatSkaterNames(entrantsOverLimit) },
    });
  }
}

function formatSkaterNames(skaters: { fullName: string }[]): string {
  const listedNames = skaters.slice(0, MAX_LISTED_SKATER_COUNT).map((skater) => skater.fullName);
  const unlistedCount = skaters.length - listedNames.length;
  return listedNames.join(', ') + (unlistedCount > 0 ? ` (+${unlistedCount})` : '');
}
