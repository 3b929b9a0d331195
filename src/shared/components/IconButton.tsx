import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, colorTokens, MIN_TOUCH_SIZE } from '../theme';
import { CountIndicator } from './CountIndicator';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
  iconSize?: number;
  count?: number;
};

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  iconSize = 24,
  count = 0,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.button}>
      <Icon size={iconSize} color={colorTokens[color]} />
      <View style={styles.count}>
        <CountIndicator count={count} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'absolute', top: 4, right: 2 },
});
