import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { borderRadii, colorTokens, spacingScale } from '../theme';
import { IconButton } from './IconButton';
import { OfflineNotice } from './OfflineNotice';
import { Typography } from './Typography';

type Props = {
  title: string;
  onClose: () => void;
  /** Takes the full height, for a searchable list whose length changes. */
  isTall?: boolean;
  /** The same children as a `Screen`. */
  children: ReactNode;
};

/** Open while it is mounted. Android's Back closes it. */
export function BottomSheet({ title, onClose, isTall, children }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[!isTall && styles.expanded, { minHeight: insets.top + spacingScale.xxl }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isTall && styles.expanded, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Typography role="heading" variant="heading" style={styles.expanded}>
              {title}
            </Typography>
            <IconButton icon={X} color="secondaryText" label={t('common.close')} onPress={onClose} />
          </View>
          <OfflineNotice />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: colorTokens.backdrop },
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
    alignItems: 'center',
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.xs,
    paddingVertical: spacingScale.sm,
  },
});
