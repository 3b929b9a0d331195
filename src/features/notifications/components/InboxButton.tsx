import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/shared/components/IconButton';

import { useUnreadCount } from '../api';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon={Bell}
      count={unreadCount}
      label={
        unreadCount > 0 ? t('notifications.openWithUnread', { count: unreadCount }) : t('notifications.title')
      }
      onPress={() => router.push('/notifications')}
    />
  );
}
