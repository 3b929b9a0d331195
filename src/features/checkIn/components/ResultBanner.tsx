import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import History from 'lucide-react-native/icons/history';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/shared/components/Typography';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { borderRadii, type ColorToken, colorTokens, spacingScale } from '@/shared/theme';

export type ResultType =
  | 'checking'
  | 'valid'
  | 'checked_in'
  | 'already_checked_in'
  | 'not_confirmed'
  | 'not_listed'
  | 'other_event'
  | 'unreadable';

type Feedback = { icon: LucideIcon; color: ColorToken; playHaptic?: () => Promise<void> };

const FEEDBACK_BY_TYPE: Record<ResultType, Feedback> = {
  checking: { icon: Hourglass, color: 'secondaryText' },
  valid: {
    icon: CircleCheck,
    color: 'success',
    playHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  },
  // Its own color distinguishes a recorded check-in from a valid entry that still needs one.
  checked_in: {
    icon: UserRoundCheck,
    color: 'blue',
    playHaptic: () => notificationAsync(NotificationFeedbackType.Success),
  },
  already_checked_in: {
    icon: History,
    color: 'warning',
    playHaptic: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  not_confirmed: {
    icon: CircleX,
    color: 'danger',
    playHaptic: () => notificationAsync(NotificationFeedbackType.Error),
  },
  not_listed: {
    icon: SearchX,
    color: 'danger',
    playHaptic: () => notificationAsync(NotificationFeedbackType.Error),
  },
  other_event: { icon: CalendarX, color: 'violet', playHaptic: () => impactAsync(ImpactFeedbackStyle.Heavy) },
  unreadable: {
    icon: ScanSearch,
    color: 'secondaryText',
    playHaptic: () => impactAsync(ImpactFeedbackStyle.Light),
  },
};

type Props = {
  type: ResultType;
  message: string;
  /** Joins the banner from below. */
  children?: ReactNode;
};

/** Reports each new `type` by color, icon, text, haptic and screen reader announcement. */
export function ResultBanner({ type, message, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon: Icon, color, playHaptic } = FEEDBACK_BY_TYPE[type];
  const title = t(`checkIn.result.${type}`);

  useAnnouncement(title);
  useEffect(() => void playHaptic?.(), [playHaptic]);

  return (
    <View style={styles.result}>
      <View style={[styles.banner, { backgroundColor: colorTokens[color] }]}>
        <Icon size={32} color={colorTokens.onAccent} />
        <View style={styles.text}>
          <Typography role="heading" variant="title" color="onAccent">
            {title}
          </Typography>
          <Typography variant="small" color="onAccent">
            {message}
          </Typography>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { overflow: 'hidden', borderRadius: borderRadii.large },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  text: { flex: 1 },
});
