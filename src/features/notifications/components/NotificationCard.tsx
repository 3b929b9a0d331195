import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '@/core/api/types';
import { Card } from '@/shared/components/Card';
import { Typography } from '@/shared/components/Typography';
import { formatTime } from '@/shared/formatting/dates';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { NotificationIcon } from './NotificationIcon';
import { openNotification } from '../openNotification';

type Props = { notification: Notification };

export function NotificationCard({ notification }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, body, read, createdAt } = notification;

  return (
    <Card
      onPress={() => void openNotification(notification)}
      style={[styles.card, !read && styles.unreadCard]}
    >
      <NotificationIcon notification={notification} isRead={read} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography weight={read ? 'regular' : 'bold'} style={styles.title}>
            {title}
          </Typography>
          {!read && <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />}
        </View>
        <Typography variant="small" color={read ? 'secondaryText' : 'text'}>
          {body}
        </Typography>
        <Typography variant="caption" color="secondaryText" style={styles.time}>
          {formatTime(createdAt)}
        </Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacingScale.md },
  unreadCard: { borderColor: `${colorTokens.accent}4D` },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacingScale.sm },
  title: { flex: 1 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: spacingScale.sm,
    borderRadius: borderRadii.full,
    backgroundColor: colorTokens.accent,
  },
  time: { marginTop: spacingScale.xs },
});
