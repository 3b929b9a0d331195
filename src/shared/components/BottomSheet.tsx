import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ignoreRepeatedTaps } from '../repeatedTaps';
import { presentSheet, useSheetStore } from '../state/sheetStore';
import { hideToast } from '../state/toastStore';
import { borderRadii, colorTokens, MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE, spacingScale } from '../theme';
import { MaxFontScaleContext } from './FixedRegion';
import { IconButton } from './IconButton';
import { OfflineNotice } from './OfflineNotice';
import { SheetWindow } from './SheetWindow';
import { ToastHost } from './ToastHost';
import { Typography } from './Typography';

type Props = {
  title: string;
  onClose: () => void;
  /** Takes the full height, for a searchable list whose length changes. */
  isTall?: boolean;
  /** The same children as a `Screen`. */
  children: ReactNode;
};

/** Open while it is mounted and no other screen covers its own. Android's Back closes it. */
export function BottomSheet({ title, onClose, isTall, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const isScreenFocused = useIsFocused();
  const isVisible = useSheetStore((state) => state.sheetIds.includes(sheetId));

  useEffect(() => (isScreenFocused ? presentSheet(sheetId) : undefined), [isScreenFocused, sheetId]);
  // The toast of an earlier action would cover this sheet's text.
  useEffect(hideToast, []);

  // A tap outside a field dismisses the keyboard, and must not discard what was typed.
  const handleBackdropPress = (): void => {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onClose();
  };

  return (
    <SheetWindow title={title} isVisible={isVisible} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.overlay}>
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          tabIndex={-1}
          onPress={ignoreRepeatedTaps(handleBackdropPress)}
          style={[styles.backdrop, !isTall && styles.expanded, { minHeight: insets.top + spacingScale.xxl }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isTall && styles.expanded, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Typography
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Typography>
            <IconButton icon={X} color="secondaryText" label={t('common.close')} onPress={onClose} />
          </View>
          <OfflineNotice />
          {/* A sheet can be opened from within a FixedRegion. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
        </View>
      </KeyboardAvoidingView>
      <ToastHost sheetId={sheetId} />
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colorTokens.backdrop },
  backdrop: { outlineWidth: 0, outlineStyle: 'solid' },
  expanded: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colorTokens.cardBorder,
    borderTopLeftRadius: borderRadii.large,
    borderTopRightRadius: borderRadii.large,
    backgroundColor: colorTokens.screen,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.xs,
    paddingVertical: spacingScale.sm,
  },
  title: { flex: 1, alignSelf: 'center', paddingVertical: spacingScale.sm },
});
