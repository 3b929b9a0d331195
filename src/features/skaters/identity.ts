import type { Gender, IdentityChange } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import { formatFullDate } from '@/shared/formatting/dates';

/** The `fields` of `PersonalFields`. */
export const IDENTITY_FIELDS = { fullName: 'fullName', dob: 'dob', gender: 'gender' } as const;

export function formatIdentityValue(field: IdentityChange['field'], value: string): string {
  if (field === 'dob') return formatFullDate(value);
  return field === 'gender' ? i18n.t(`common.gender.${value as Gender}`) : value;
}
