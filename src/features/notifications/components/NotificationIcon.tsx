import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import type { NotificationTargetType } from '@/core/api/types';
import { IconTile } from '@/shared/components/IconTile';

import { getNotificationTarget } from '../notificationTargets';

type Props = { targetType: NotificationTargetType; isRead?: boolean };

export function NotificationIcon({ targetType, isRead }: Props): ReactElement {
  const icon = getNotificationTarget(targetType)?.icon ?? Bell;
  return <IconTile icon={icon} color={isRead ? 'secondaryText' : 'accent'} size={40} />;
}
