import type { CheckInListRow } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import { formatCount } from '@/shared/formatting/numbers';

export type CheckInTotals = { confirmedCount: number; checkedInCount: number };

export function countCheckIns(rows: CheckInListRow[]): CheckInTotals {
  const confirmedRows = rows.filter(({ status }) => status === 'confirmed');
  return {
    confirmedCount: confirmedRows.length,
    checkedInCount: confirmedRows.filter(({ isCheckedIn }) => isCheckedIn).length,
  };
}

/** `412 of 1,500 checked in` */
export function formatProgress({ checkedInCount, confirmedCount }: CheckInTotals): string {
  return i18n.t('checkIn.progress', {
    checkedIn: formatCount(checkedInCount),
    total: formatCount(confirmedCount),
  });
}
