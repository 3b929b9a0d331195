import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacingScale } from '../theme';

type Props = { onRefresh?: () => Promise<unknown>; style?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a screen, with the standard margins and gaps. */
export function ScrollContent({ onRefresh, style, children }: Props): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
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
