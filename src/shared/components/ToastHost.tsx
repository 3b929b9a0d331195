import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '../state/toastStore';
import { borderRadii, colorTokens, spacingScale } from '../theme';
import { Typography } from './Typography';

const DURATIONS_MS = { success: 3500, danger: 7000 };
// Clears the tab bar and an action bar with a hint.
const BOTTOM_OFFSET = 116;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const Icon = toast.tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <View
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET, borderColor: colorTokens[toast.tone] }]}
    >
      <Icon size={20} color={colorTokens[toast.tone]} />
      <Typography variant="small" weight="semibold" style={styles.message}>
        {toast.message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacingScale.lg,
    right: spacingScale.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    padding: spacingScale.lg,
    pointerEvents: 'none',
    borderWidth: 1,
    borderRadius: borderRadii.medium,
    backgroundColor: colorTokens.raised,
    boxShadow: `0 8px 24px ${colorTokens.backdrop}`,
  },
  message: { flex: 1 },
});
