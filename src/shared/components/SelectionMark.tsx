import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens } from '../theme';

type Props = { isSelected: boolean; shape?: 'checkbox' | 'radio' };

/** The mark alone; the row that contains it is the control. */
export function SelectionMark({ isSelected, shape = 'checkbox' }: Props): ReactElement {
  return (
    <View style={[styles.mark, shape === 'radio' && styles.radio, isSelected && styles.selectedMark]}>
      {isSelected && <Check size={16} strokeWidth={3} color={colorTokens.onAccent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colorTokens.inputBorder,
    borderRadius: borderRadii.small,
  },
  radio: { borderRadius: borderRadii.full },
  selectedMark: { borderColor: colorTokens.accent, backgroundColor: colorTokens.accent },
});
