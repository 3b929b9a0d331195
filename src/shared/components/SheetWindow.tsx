import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

export const IsInSheetContext = createContext(false);

type Props = { title: string; isVisible: boolean; onRequestClose: () => void; children: ReactNode };

/**
 * The native layer of a `BottomSheet`. iOS drops the dismissal of a modal that is animating or that presents another
 * one, and the emptied modal then blocks every touch. So there the content fades instead of the modal, and a sheet
 * that is opened from a sheet is an overlay. The overlay would cover a system picker or share sheet.
 */
export function SheetWindow({ title, isVisible, onRequestClose, children }: Props): ReactElement | null {
  const isNested = use(IsInSheetContext);
  const isMotionReduced = useReducedMotion();
  const isIos = Platform.OS === 'ios';

  const content = (
    <Animated.View entering={isIos ? FadeIn : undefined} style={styles.content}>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </Animated.View>
  );

  if (isIos && isNested) return isVisible ? <FullWindowOverlay>{content}</FullWindowOverlay> : null;
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isIos || isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
