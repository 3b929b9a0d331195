import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLongestWordLength } from '../formatting/text';
import { useFontScale } from '../hooks/useFontScale';
import { type ColorToken, colorTokens, spacingScale } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const MIN_TEXT_WIDTH = 124;
// A little above the mean of the title's Latin and Kannada fonts.
const CHARACTER_WIDTH = 9.5;
const PREFERRED_TITLE_LINE_COUNT = 2;

type Props = Omit<TouchableProps, 'children' | 'style'> & {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorToken;
  icon?: LucideIcon;
  iconColor?: ColorToken;
  /** An `Avatar`, `IconTile` or `SelectionMark`. */
  leading?: ReactNode;
  /** A status or an amount. It moves below the text when the row is too narrow for both. */
  trailing?: ReactNode;
  /** A `SelectionMark`, switch or count, which stays at the right edge. */
  accessory?: ReactNode;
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
    accessory,
    action,
    hasChevron,
    children,
    ...touchableProps
  } = props;
  const { fontScale, isLargeText } = useFontScale();
  const isNavigationRow = Boolean(
    touchableProps.onPress && !touchableProps.role && !trailing && !accessory && !action,
  );

  // Large text takes the width of the icon and the chevron, and moves `leading` above itself.
  const content = (
    <>
      {Icon && !isLargeText && (
        <Icon size={20} color={colorTokens[iconColor ?? titleColor ?? 'secondaryText']} />
      )}
      {!isLargeText && leading}
      <View style={styles.body}>
        {isLargeText && leading ? <View style={styles.stackedLeading}>{leading}</View> : null}
        <View style={[styles.text, { flexBasis: estimateMinTextWidth(title) * fontScale }]}>
          <Typography weight="semibold" color={titleColor}>
            {title}
          </Typography>
          {subtitle ? (
            <Typography variant="small" color="secondaryText">
              {subtitle}
            </Typography>
          ) : null}
          {Children.toArray(children).some(Boolean) && <View style={styles.details}>{children}</View>}
        </View>
        {trailing}
      </View>
      {accessory}
      {!isLargeText && (hasChevron ?? isNavigationRow) && (
        <ChevronRight size={18} color={colorTokens.secondaryText} />
      )}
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

/** Layout has no `min-content` width, and would break a word to keep `trailing` beside the text. */
function estimateMinTextWidth(title: string): number {
  const lineLength = Math.max(getLongestWordLength(title), title.length / PREFERRED_TITLE_LINE_COUNT);
  return Math.max(MIN_TEXT_WIDTH, lineLength * CHARACTER_WIDTH);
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
  stackedLeading: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  text: { flexGrow: 1, flexShrink: 1 },
  details: { paddingTop: spacingScale.xs },
  action: { maxWidth: '40%', marginLeft: -spacingScale.sm, paddingRight: spacingScale.lg },
});
