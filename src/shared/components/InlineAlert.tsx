import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { borderRadii, colorTokens, getTint, spacingScale } from '../theme';
import { Button } from './Button';
import { Typography } from './Typography';

type Props = {
  message: string;
  title?: string;
  tone?: 'danger' | 'warning' | 'success' | 'accent';
  icon?: LucideIcon;
  /** A link below the message. */
  action?: { label: string; onPress: () => void };
  /** Other content below the message. */
  children?: ReactNode;
};

export function InlineAlert({
  message,
  title,
  tone = 'danger',
  icon: Icon = CircleAlert,
  action,
  children,
}: Props): ReactElement {
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View role="alert" style={[styles.alert, { backgroundColor: getTint(tone) }]}>
      <Icon size={20} color={colorTokens[tone]} />
      <View style={styles.text}>
        {title ? (
          <Typography variant="small" weight="semibold" color={tone}>
            {title}
          </Typography>
        ) : null}
        <Typography variant="small">{message}</Typography>
        {children}
        {action && <Button variant="link" isCompact {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    gap: spacingScale.md,
    padding: spacingScale.md,
    borderRadius: borderRadii.medium,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  // The touch area extends over the alert's padding.
  action: { justifyContent: 'flex-start', marginTop: -spacingScale.xs, marginBottom: -spacingScale.md },
});
