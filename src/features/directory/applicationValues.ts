import type { Club } from '@/core/api/types';

export type ApplicationValues = Record<
  'name' | 'districtId' | 'address' | 'contactPhone' | 'contactEmail',
  string
>;

/** The form's values for an application to register `club`. A missing field is empty. */
export function buildApplicationValues(
  club: Partial<Pick<Club, keyof ApplicationValues>>,
): ApplicationValues {
  return {
    name: club.name ?? '',
    districtId: club.districtId ?? '',
    address: club.address ?? '',
    contactPhone: club.contactPhone ?? '',
    contactEmail: club.contactEmail ?? '',
  };
}
