import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, colorTokens, spacingScale } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorToken;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  /** An `Avatar`, `IconTile` or `SelectionMark`. */
  leading?: ReactNode;
  /** A status or count. It moves below the text when the row is too narrow for both. */
  trailing?: ReactNode;
  /** A second control at the right edge, outside the row's own touch area. */
  action?: ReactNode;
  /** By default, a row with `onPress` and nothing else at its right edge has one. */
  hasChevron?: boolean;
  /** Further lines below the subtitle. */
  children?: ReactNode;
};

export function ListRow(props: Props): ReactElement {
  const {
    title,
    subtitle,
    titleColor,
    icon: Icon,
    iconColor,
    leading,
    trailing,
    action,
    hasChevron,
    children,
    ...touchableProps
  } = props;
  const isNavigationRow = Boolean(touchableProps.onPress && !touchableProps.role && !trailing && !action);

  const content = (
    <>
      {Icon && <Icon size={20} color={colorTokens[iconColor ?? titleColor ?? 'secondaryText']} />}
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <Typography weight="semibold" color={titleColor}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="small" color="secondaryText">
              {subtitle}
            </Typography>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {(hasChevron ?? isNavigationRow) && <ChevronRight size={18} color={colorTokens.secondaryText} />}
    </>
  );

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacingScale.sm,
    rowGap: spacingScale.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 124 },
  action: { maxWidth: '40%', marginLeft: -spacingScale.sm, paddingRight: spacingScale.lg },
});
