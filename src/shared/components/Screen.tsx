import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colorTokens } from '../theme';
import { OfflineNotice } from './OfflineNotice';
import { TitleBar, type TitleBarProps } from './TitleBar';

type Props = TitleBarProps & {
  /** Replaces the title bar. */
  header?: ReactNode;
  /** Drawn behind everything, from the top edge of the display. */
  backdrop?: ReactNode;
  /** The `dataUpdatedAt` of the screen's main query, shown while offline. */
  updatedAt?: number;
  /** A `ScrollContent`, a `PagedList` or a `QueryContent`, optionally followed by an `ActionBar`. */
  children: ReactNode;
};

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Screen({ header, backdrop, updatedAt, children, ...titleBarProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  // On a tab's screen, the tab bar covers the bottom inset.
  const bottomInset = titleBarProps.hasBackButton === false ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {backdrop ? <View style={styles.backdrop}>{backdrop}</View> : null}
      {header ?? <TitleBar {...titleBarProps} />}
      <OfflineNotice updatedAt={updatedAt} />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colorTokens.screen },
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  content: { flex: 1 },
});
