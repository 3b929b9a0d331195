import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ignoreRepeatedTaps } from '../repeatedTaps';
import { useIsOffline } from '../state/connectionStore';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** The action writes to the server or downloads from it, so the control is disabled while offline. */
  requiresConnection?: boolean;
};

/** The base of every control: a role, pressed and disabled states, the offline state, and one action per double tap. */
export function Touchable({
  style,
  requiresConnection,
  disabled,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isOffline = useIsOffline();
  const isDisabled = Boolean(disabled || (requiresConnection && isOffline));

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled}
      onPress={onPress && ignoreRepeatedTaps(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
