import type { Club, Discipline, Gender, RequestBody, Skater, SkaterDetail, User } from '@/core/api/types';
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
  rsfiId: string;
  hasGuardianConsent: boolean;
};

export type SkaterBody = RequestBody<'createSkater'>;

type ClubSelection = Pick<SkaterFormValues, 'districtId' | 'clubId' | 'clubName'>;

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
  rsfiId: '',
  hasGuardianConsent: false,
};

export function isMinor(dob: string): boolean {
  return dob !== '' && calculateAge(dob) < ADULT_AGE;
}

/** Empty values, apart from the district and the club. */
export function buildClubValues({ districtId, clubId, clubName }: ClubSelection): SkaterFormValues {
  return { ...EMPTY_VALUES, districtId, clubId, clubName };
}

/** Prefills `club`, or else a sibling's, and the name of an adult skater who has no profile yet. */
export function buildNewSkaterValues(
  user: User,
  ownSkaters: Skater[],
  { club, hasAddedSkaterRole }: { club?: Club; hasAddedSkaterRole: boolean },
): SkaterFormValues {
  // A parent who also skates may be adding a child.
  const isSelfIntended =
    hasAddedSkaterRole || (user.roles.includes('skater') && !user.roles.includes('parent'));
  const isAddingSelf = isSelfIntended && ownSkaters.every((skater) => isMinor(skater.dob));
  const selection = club
    ? { districtId: club.districtId, clubId: club.id, clubName: club.name }
    : getSiblingClub(ownSkaters.at(-1));
  return { ...buildClubValues(selection), fullName: isAddingSelf ? (user.name ?? '') : '' };
}

function getSiblingClub(sibling: Skater | undefined): ClubSelection {
  if (!sibling) return EMPTY_VALUES;
  const hasOpenClub = hasActiveMembership(sibling) && !sibling.isClubSuspended;
  return hasOpenClub ? sibling : { districtId: sibling.districtId, clubId: null, clubName: null };
}

export function buildStoredSkaterValues(skater: SkaterDetail): SkaterFormValues {
  const { fullName, dob, gender, disciplines, hasGuardianConsent, idNumber, photoUrl } = skater;
  return {
    // A rejected request keeps its club, of which the skater is no member.
    ...buildClubValues(hasActiveMembership(skater) ? skater : { ...skater, clubId: null, clubName: null }),
    fullName,
    dob,
    gender,
    disciplines,
    hasGuardianConsent,
    idNumber: idNumber ?? '',
    rsfiId: skater.rsfiId ?? '',
    photo: photoUrl ? { uri: photoUrl } : null,
  };
}

/** `values` must have passed the form's validation. */
export function buildSkaterBody(values: SkaterFormValues): SkaterBody {
  const { fullName, dob, gender, disciplines, districtId, clubId, idNumber, hasGuardianConsent } = values;
  return {
    fullName,
    dob,
    gender: gender as Gender,
    disciplines,
    districtId,
    clubId,
    idNumber: idNumber.trim() || null,
    rsfiId: values.rsfiId.trim() || null,
    hasGuardianConsent,
  };
}
