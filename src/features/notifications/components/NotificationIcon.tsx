import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import type { PushPayload } from '@/core/push/pushGateway';
import { IconTile } from '@/shared/components/IconTile';
import type { ColorToken } from '@/shared/theme';

import { getNotificationTarget } from '../notificationTargets';

/** An outcome looks like its status chip. Any other type has the icon of its target. */
const TYPE_APPEARANCES: Partial<Record<string, { icon: LucideIcon; color: ColorToken }>> = {
  entry_pending_payment: ENTRY_STATUS_APPEARANCES.pending_payment,
  entry_pending_club: ENTRY_STATUS_APPEARANCES.pending_club,
  entry_confirmed: ENTRY_STATUS_APPEARANCES.confirmed,
  entry_rejected: ENTRY_STATUS_APPEARANCES.rejected,
  entry_approval_expired: ENTRY_STATUS_APPEARANCES.rejected,
  entry_withdrawn: ENTRY_STATUS_APPEARANCES.withdrawn,
  entry_payment_expired: ENTRY_STATUS_APPEARANCES.withdrawn,
  entry_cancelled: ENTRY_STATUS_APPEARANCES.cancelled,
  entry_cancelled_by_staff: ENTRY_STATUS_APPEARANCES.cancelled,
  membership_approved: ENTRY_STATUS_APPEARANCES.confirmed,
  membership_rejected: ENTRY_STATUS_APPEARANCES.rejected,
  club_approved: ENTRY_STATUS_APPEARANCES.confirmed,
  club_rejected: ENTRY_STATUS_APPEARANCES.rejected,
  entry_payment_reversed: ENTRY_STATUS_APPEARANCES.rejected,
  transfer_due_again: ENTRY_STATUS_APPEARANCES.rejected,
  transfer_not_received: ENTRY_STATUS_APPEARANCES.rejected,
  refund_due: { icon: IndianRupee, color: 'warning' },
  refund_completed: { icon: IndianRupee, color: 'success' },
  announcement_published: { icon: Megaphone, color: 'blue' },
};

type Props = { notification: Pick<PushPayload, 'type' | 'targetType'>; isRead?: boolean };

export function NotificationIcon({ notification: { type, targetType }, isRead }: Props): ReactElement {
  const { icon, color } = TYPE_APPEARANCES[type] ?? {
    icon: getNotificationTarget(targetType)?.icon ?? Bell,
    color: 'accent',
  };
  return <IconTile icon={icon} color={isRead ? 'secondaryText' : color} size={40} />;
}
