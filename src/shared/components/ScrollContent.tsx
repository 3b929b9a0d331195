import { type ReactElement, type ReactNode, use, useRef } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { ScrollToViewContext, useScrollToView } from '../hooks/useScrollToView';
import { spacingScale } from '../theme';
import { IsInSheetContext } from './SheetWindow';

// Keeps a focused input and its error clear of the action bar above the keyboard.
const FOCUSED_INPUT_OFFSET = 132;

type Props = {
  onRefresh?: () => Promise<unknown>;
  /** Scrolls to the end whenever the content's height changes. */
  isPinnedToEnd?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScrollContent({ onRefresh, isPinnedToEnd, style, children }: Props): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToView = useScrollToView(scrollViewRef);
  // A sheet rises above the keyboard. The library would scroll by that distance again, from the input's old position.
  const isInSheet = use(IsInSheetContext);
  const sheetProps = useFocusedInputScroll(scrollViewRef);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      enabled={!isInSheet}
      {...(isInSheet && sheetProps)}
      onContentSizeChange={() => isPinnedToEnd && scrollViewRef.current?.scrollToEnd()}
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, style]}
    >
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacingScale.lg,
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.xl,
  },
});
