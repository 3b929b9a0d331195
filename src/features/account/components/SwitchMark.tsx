import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens } from '@/shared/theme';

/** The mark alone; the row that contains it is the control. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={[styles.thumb, isOn && styles.activeThumb]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    borderWidth: 2,
    borderColor: colorTokens.inputBorder,
    borderRadius: borderRadii.full,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: colorTokens.accent,
    backgroundColor: colorTokens.accent,
  },
  thumb: {
    width: 18,
    height: 18,
    borderRadius: borderRadii.full,
    backgroundColor: colorTokens.secondaryText,
  },
  activeThumb: { backgroundColor: colorTokens.onAccent },
});
