import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubStatus } from '@/core/api/types';
import { StatusChip } from '@/shared/components/StatusChip';

const STATUS_APPEARANCES = {
  pending: { icon: Hourglass, color: 'accent' },
  approved: { icon: CircleCheck, color: 'success' },
  rejected: { icon: CircleX, color: 'danger' },
  suspended: { icon: Ban, color: 'warning' },
} as const;

export function ClubStatusChip({ status }: { status: ClubStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip label={t(`directory.clubStatus.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
