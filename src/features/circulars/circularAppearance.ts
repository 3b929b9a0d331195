import type { LucideIcon } from 'lucide-react-native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import type { Circular, CircularType } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import type { Option } from '@/shared/components/OptionSheet';
import { formatDistrictName } from '@/shared/formatting/text';
import type { ColorToken } from '@/shared/theme';

const CIRCULAR_TYPES: CircularType[] = ['circular', 'announcement'];

export const CIRCULAR_APPEARANCES: Record<CircularType, { icon: LucideIcon; color: ColorToken }> = {
  circular: { icon: ScrollText, color: 'accent' },
  announcement: { icon: Megaphone, color: 'blue' },
};

export function getCircularTypeOptions(): Option<CircularType>[] {
  return CIRCULAR_TYPES.map((value) => ({ value, label: i18n.t(`circulars.type.${value}`) }));
}

/** `State`, `Mysuru district` or `Entrants of State Championship` */
export function formatAudience({ eventTitle, districtName, districtKannadaName }: Circular): string {
  if (eventTitle) return i18n.t('circulars.eventAudience', { eventTitle });
  if (!districtName) return i18n.t('common.level.state');
  return i18n.t('circulars.districtAudience', {
    districtName: formatDistrictName(districtName, districtKannadaName),
  });
}
