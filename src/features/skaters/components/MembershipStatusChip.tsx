import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Skater } from '@/core/api/types';
import { StatusChip } from '@/shared/components/StatusChip';

const STATUS_APPEARANCES = {
  none: { icon: CircleDashed, color: 'secondaryText' },
  pending: { icon: Hourglass, color: 'accent' },
  approved: { icon: CircleCheck, color: 'success' },
  rejected: { icon: CircleX, color: 'danger' },
  suspended: { icon: Ban, color: 'warning' },
} as const;

type Props = { skater: Pick<Skater, 'membershipStatus' | 'isClubSuspended'> };

export function MembershipStatusChip({ skater }: Props): ReactElement {
  const { t } = useTranslation();
  const status =
    skater.membershipStatus === 'approved' && skater.isClubSuspended ? 'suspended' : skater.membershipStatus;
  return <StatusChip label={t(`skaters.membership.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
