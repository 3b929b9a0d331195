import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderRadii, colorTokens, MIN_TOUCH_SIZE, spacingScale } from '../theme';
import { CountIndicator } from './CountIndicator';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props<Value extends string> = {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Rendered between a screen's title bar and its list; includes its horizontal margins. */
export function SegmentedTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.tabList}>
      {tabs.map((tab) => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={styles.touchArea}
        >
          <View style={[styles.tab, tab.value === value && styles.selectedTab]}>
            <Typography
              variant="small"
              weight="semibold"
              color={tab.value === value ? 'text' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {tab.label}
            </Typography>
            <CountIndicator count={tab.count ?? 0} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: {
    flexDirection: 'row',
    marginHorizontal: spacingScale.lg,
    marginBottom: spacingScale.sm,
    paddingHorizontal: spacingScale.xs,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    borderRadius: borderRadii.medium,
    backgroundColor: colorTokens.card,
  },
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingVertical: spacingScale.xs },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    paddingHorizontal: spacingScale.xs,
    borderRadius: borderRadii.small,
  },
  selectedTab: { backgroundColor: colorTokens.raised },
});
