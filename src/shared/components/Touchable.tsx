import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useIsOffline } from '../state/connectionStore';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** The action writes to the server, so it is disabled while offline. */
  changesData?: boolean;
};

/** The base of every control: a role, pressed and disabled states, and the one offline rule for writes. */
export function Touchable({ style, changesData, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (changesData && isOffline));

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
