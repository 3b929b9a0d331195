import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacingScale } from '../theme';

// Keeps a focused input and its error clear of the action bar above the keyboard.
const FOCUSED_INPUT_OFFSET = 132;

type Props = { onRefresh?: () => Promise<unknown>; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScrollContent({ onRefresh, style, children }: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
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
