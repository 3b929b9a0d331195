import type { AffectedEntry, Gender, RequestBody } from '@/core/api/types';
import { filterOfferedCodes } from '@/features/entries';

export type CorrectionValues = {
  fullName: string;
  dob: string;
  gender: Gender | '';
  reason: string;
  /** Both are keyed by entry ID. */
  categoryCodes: Record<string, string[]>;
  isCancelled: Record<string, boolean>;
};

export const EMPTY_CORRECTION: CorrectionValues = {
  fullName: '',
  dob: '',
  gender: '',
  reason: '',
  categoryCodes: {},
  isCancelled: {},
};

export function buildCorrectionBody(
  values: CorrectionValues,
  entries: AffectedEntry[],
): RequestBody<'updateSkater'> {
  const { fullName, dob, gender, reason, categoryCodes, isCancelled } = values;
  const entryChanges = entries.map(({ id, eligibleCategories }) => ({
    entryId: id,
    categoryCodes: isCancelled[id] ? null : filterOfferedCodes(categoryCodes[id] ?? [], eligibleCategories),
  }));
  return { fullName, dob, gender: gender as Gender, reason, entryChanges };
}
