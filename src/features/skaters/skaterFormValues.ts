import type { Discipline, Gender, operations, Skater, SkaterDetail, User } from '@/core/api/types';
import { calculateAge } from '@/shared/formatting/dates';

import { hasActiveMembership } from './membership';

const ADULT_AGE = 18;

export type SkaterFormValues = {
  fullName: string;
  dob: string;
  gender: Gender | '';
  disciplines: Discipline[];
  districtId: string;
  clubId: string | null;
  clubName: string | null;
  /** `bytes` is set for a photo that is not uploaded yet. */
  photo: { uri: string; bytes?: Uint8Array } | null;
  idNumber: string;
  hasGuardianConsent: boolean;
};

export const EMPTY_VALUES: SkaterFormValues = {
  fullName: '',
  dob: '',
  gender: '',
  disciplines: [],
  districtId: '',
  clubId: null,
  clubName: null,
  photo: null,
  idNumber: '',
  hasGuardianConsent: false,
};

export function isMinor(dob: string): boolean {
  return dob !== '' && calculateAge(dob) < ADULT_AGE;
}

/** Siblings usually share a district and a club. */
export function buildSiblingValues({
  districtId,
  clubId,
  clubName,
}: Pick<SkaterFormValues, 'districtId' | 'clubId' | 'clubName'>): SkaterFormValues {
  return { ...EMPTY_VALUES, districtId, clubId, clubName };
}

/** Prefills the latest skater's district and club, and the name of an adult skater who has no profile yet. */
export function buildNewSkaterValues(user: User, ownSkaters: Skater[]): SkaterFormValues {
  const isAddingSelf = user.roles.includes('skater') && ownSkaters.every((skater) => isMinor(skater.dob));
  const fullName = isAddingSelf ? (user.name ?? '') : '';
  const latestSkater = ownSkaters.at(-1);
  if (!latestSkater) return { ...EMPTY_VALUES, fullName };

  const hasOpenClub = hasActiveMembership(latestSkater) && !latestSkater.isClubSuspended;
  return {
    ...buildSiblingValues(hasOpenClub ? latestSkater : { ...latestSkater, clubId: null, clubName: null }),
    fullName,
  };
}

export function buildStoredSkaterValues(skater: SkaterDetail): SkaterFormValues {
  const { fullName, dob, gender, disciplines, hasGuardianConsent, idNumber, photoUrl } = skater;
  return {
    ...buildSiblingValues(skater),
    fullName,
    dob,
    gender,
    disciplines,
    hasGuardianConsent,
    idNumber: idNumber ?? '',
    photo: photoUrl ? { uri: photoUrl } : null,
  };
}

/** `values` must have passed the form's validation. */
export function buildSkaterBody(
  values: SkaterFormValues,
): operations['createSkater']['requestBody']['content']['application/json'] {
  const { fullName, dob, gender, disciplines, districtId, clubId, idNumber, hasGuardianConsent } = values;
  return {
    fullName,
    dob,
    gender: gender as Gender,
    disciplines,
    districtId,
    clubId,
    idNumber: idNumber.trim() || null,
    hasGuardianConsent,
  };
}
