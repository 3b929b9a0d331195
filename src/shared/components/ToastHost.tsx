import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetStore } from '../state/sheetStore';
import { hideToast, useToastStore } from '../state/toastStore';
import { borderRadii, colorTokens, spacingScale } from '../theme';
import { Typography } from './Typography';

const DURATIONS_MS = { success: 3500, danger: 7000 };
// Clears the tab bar and an action bar with a hint.
const BOTTOM_OFFSET = 116;

/** A sheet is a window above the app's, so each has its own host, and the topmost one shows the toast. */
export function ToastHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const isTopmost = useSheetStore((state) => state.sheetIds.at(-1) === sheetId);
  const toast = useToastStore((state) => (isTopmost ? state.toast : null));
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const Icon = toast.tone === 'success' ? CircleCheck : CircleAlert;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET, borderColor: colorTokens[toast.tone] }]}
    >
      <Icon size={20} color={colorTokens[toast.tone]} />
      <Typography variant="small" weight="semibold" style={styles.message}>
        {toast.message}
      </Typography>
    </KeyboardStickyView>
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
