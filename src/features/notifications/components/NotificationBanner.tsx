import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PushPayload } from '@/core/push/pushGateway';
import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { NotificationIcon } from './NotificationIcon';
import { openNotification } from '../openNotification';

const DISPLAY_DURATION_MS = 6000;
const ENTERING_ANIMATION = FadeInUp.duration(200);

type Props = { payload: PushPayload; onClose: () => void };

export function NotificationBanner({ payload, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  useAnnouncement(`${payload.title}. ${payload.body}`);

  useEffect(() => {
    const timeoutId = setTimeout(onClose, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [payload, onClose]);

  const openTarget = (): void => {
    onClose();
    void openNotification(payload);
  };

  return (
    <Animated.View
      testID="notification-banner"
      entering={ENTERING_ANIMATION}
      style={[styles.banner, { top: insets.top + spacingScale.sm }]}
    >
      <Touchable onPress={openTarget} style={styles.content}>
        <NotificationIcon notification={payload} />
        <View style={styles.text}>
          <Typography weight="semibold" numberOfLines={2}>
            {payload.title}
          </Typography>
          <Typography variant="small" color="secondaryText" numberOfLines={3}>
            {payload.body}
          </Typography>
        </View>
      </Touchable>
      <IconButton icon={X} color="secondaryText" label={t('notifications.dismiss')} onPress={onClose} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacingScale.sm,
    right: spacingScale.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colorTokens.accent,
    borderRadius: borderRadii.large,
    backgroundColor: colorTokens.raised,
    boxShadow: `0 8px 24px ${colorTokens.backdrop}`,
  },
  content: { flex: 1, flexDirection: 'row', gap: spacingScale.md, padding: spacingScale.md, paddingRight: 0 },
  text: { flex: 1 },
});
