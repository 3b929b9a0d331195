import type { EventSummary } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatDistrictName } from '@/shared/formatting/text';
import { type ColorToken, disciplineColors } from '@/shared/theme';

export function getEventColor({ disciplines: [discipline = 'speed'] }: EventSummary): ColorToken {
  return disciplineColors[discipline];
}

export function formatFee({ feeInr: feePaise }: EventSummary): string {
  return feePaise > 0 ? formatRupees(feePaise) : i18n.t('common.free');
}

/** `State`, or the district's name. */
export function formatLevel({ districtName, districtKannadaName }: EventSummary): string {
  return districtName ? formatDistrictName(districtName, districtKannadaName) : i18n.t('common.level.state');
}
