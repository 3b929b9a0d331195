import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { Typography } from '@/shared/components/Typography';
import { countDaysBetween, formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { openTab } from '@/shared/navigation';
import { useServerTime } from '@/shared/state/serverTime';
import { showToast } from '@/shared/state/toastStore';
import { spacingScale } from '@/shared/theme';

import { markAllNotificationsRead, useInboxQuery, useUnreadCount } from '../api';
import { NotificationCard } from '../components/NotificationCard';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInboxQuery();
  const unreadCount = useUnreadCount();
  const today = useServerTime(getAssociationDate);

  const formatDay = (date: string): string => {
    const dayCount = countDaysBetween(date, today);
    if (dayCount === 0) return t('notifications.today');
    return dayCount === 1 ? t('notifications.yesterday') : formatWeekdayDate(date);
  };

  return (
    <Screen title={t('notifications.title')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="cards"
        placeholder="messages"
        header={unreadCount > 0 && <UnreadSummary unreadCount={unreadCount} />}
        getSectionKey={(notification) => formatDay(getAssociationDate(notification.createdAt))}
        renderItem={renderNotification}
        emptyMessage={
          <EmptyListMessage
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          >
            <Button
              variant="secondary"
              label={t('notifications.empty.action')}
              onPress={() => openTab('/events')}
            />
          </EmptyListMessage>
        }
      />
    </Screen>
  );
}

function UnreadSummary({ unreadCount }: { unreadCount: number }): ReactElement {
  const { t } = useTranslation();
  const markAllRead = useMutation({
    mutationFn: markAllNotificationsRead,
    onSuccess: () => showToast(t('notifications.allMarkedRead')),
  });

  return (
    <View style={styles.summary}>
      <Typography variant="small" weight="semibold" color="secondaryText">
        {t('notifications.unreadCount', { count: unreadCount })}
      </Typography>
      <Button
        variant="link"
        isCompact
        requiresConnection
        label={t('notifications.markAllRead')}
        isLoading={markAllRead.isPending}
        onPress={() => markAllRead.mutate()}
        style={styles.markAllButton}
      />
    </View>
  );
}

function renderNotification(notification: Notification): ReactElement {
  return <NotificationCard notification={notification} />;
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.xs,
    // The first day's heading has its own touch height.
    marginBottom: -spacingScale.md,
  },
  markAllButton: { flexShrink: 1 },
});
