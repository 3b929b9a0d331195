import { RequestError } from '../../http/RequestError.js';
import { calculateAge, getAssociationDate } from '../../time/calendar.js';
import type { NewSkater } from './schemas.js';

const MIN_SKATER_AGE = 3;
export const MAX_SKATER_AGE = 80;
const ADULT_AGE = 18;

export function assertAgeInRange(dob: string, now: Date): void {
  const age = calculateAge(dob, getAssociationDate(now));
  if (age < MIN_SKATER_AGE || age > MAX_SKATER_AGE) {
    throw new RequestError('age_out_of_range', {
      field: 'dob',
      parameters: { minAge: MIN_SKATER_AGE, maxAge: MAX_SKATER_AGE },
    });
  }
}

export function isMinor(dob: string, now: Date): boolean {
  return calculateAge(dob, getAssociationDate(now)) < ADULT_AGE;
}

export function assertGuardianConsent(
  { dob, hasGuardianConsent }: Pick<NewSkater, 'dob' | 'hasGuardianConsent'>,
  now: Date,
): void {
  if (isMinor(dob, now) && !hasGuardianConsent) {
    throw new RequestError('guardian_consent_required', { field: 'hasGuardianConsent' });
  }
}
