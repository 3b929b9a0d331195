import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import House from 'lucide-react-native/icons/house';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountIndicator } from '@/shared/components/CountIndicator';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { colorTokens, spacingScale } from '@/shared/theme';

import { usePendingCount } from '../session/usePendingCount';

const TABS = {
  index: { labelKey: 'common.tabs.home', icon: House },
  events: { labelKey: 'common.tabs.events', icon: Trophy },
  entries: { labelKey: 'common.tabs.entries', icon: Ticket },
  manage: { labelKey: 'common.tabs.manage', icon: ClipboardCheck },
  profile: { labelKey: 'common.tabs.profile', icon: CircleUser },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const waitingCount = usePendingCount();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const { labelKey, icon: Icon } = TABS[name as keyof typeof TABS];
        const label = t(labelKey);
        const count = name === 'manage' ? waitingCount : 0;
        const color = index === state.index ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={count > 0 ? t('common.tabs.waiting', { label, count }) : label}
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon size={24} color={colorTokens[color]} />
            <Typography
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Typography>
            <View style={styles.count}>
              <CountIndicator count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.screen,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2, paddingVertical: spacingScale.sm },
  count: { position: 'absolute', top: 2, left: '55%' },
});
