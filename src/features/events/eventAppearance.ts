import type { EventSummary } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import { formatRupees } from '@/shared/formatting/numbers';
import { type ColorToken, disciplineColors } from '@/shared/theme';

export function getEventColor({ disciplines: [discipline = 'speed'] }: EventSummary): ColorToken {
  return disciplineColors[discipline];
}

export function formatFee({ feeInr }: EventSummary): string {
  return feeInr > 0 ? formatRupees(feeInr) : i18n.t('common.free');
}
