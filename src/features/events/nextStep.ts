import type { Eligibility } from '@/core/api/types';

import { buildPaymentPath } from './entryPaths';

export type NextStep = {
  type: 'enter' | 'addSkater' | 'joinClub' | 'pay' | 'viewEntry' | 'viewEntries';
  path: string;
};

/** The primary action of Event Detail. `skaters` is undefined until the eligibility is loaded. */
export function getNextStep(
  eventId: string,
  isRegistrationOpen: boolean,
  skaters: Eligibility[] | undefined,
): NextStep {
  const enterStep: NextStep = { type: 'enter', path: `/events/${eventId}/enter` };
  if (!skaters || (isRegistrationOpen && skaters.some(({ refusal }) => !refusal))) return enterStep;

  const entries = skaters.flatMap(({ activeEntry }) => activeEntry ?? []);
  const unpaidEntry = entries.find(({ paymentState }) => paymentState === 'due');
  if (unpaidEntry) return { type: 'pay', path: buildPaymentPath(unpaidEntry.id) };
  if (entries.length > 1) return { type: 'viewEntries', path: '/entries' };
  if (entries[0]) return { type: 'viewEntry', path: `/entries/${entries[0].id}` };

  if (!isRegistrationOpen) return enterStep;
  if (skaters.length === 0) return { type: 'addSkater', path: '/skaters/new' };
  if (!skaters.every(isWithoutMembership)) return enterStep;

  // The entry form explains a pending request.
  const skaterWithoutClub = skaters.find(({ refusal }) => refusal?.code === 'club_required');
  return {
    type: 'joinClub',
    path: skaterWithoutClub ? `/directory?skaterId=${skaterWithoutClub.skaterId}` : enterStep.path,
  };
}

function isWithoutMembership({ refusal }: Eligibility): boolean {
  return refusal?.code === 'club_required' || refusal?.code === 'membership_pending';
}
