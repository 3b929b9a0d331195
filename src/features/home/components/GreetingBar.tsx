import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@/core/session/useCurrentUser';
import { InboxButton } from '@/features/notifications';
import { BrandMark } from '@/shared/components/BrandMark';
import { Typography } from '@/shared/components/Typography';
import { getAssociationTime } from '@/shared/formatting/dates';
import { useServerTime } from '@/shared/state/serverTime';
import { spacingScale } from '@/shared/theme';

function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const time = getAssociationTime(now);
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function GreetingBar(): ReactElement {
  const { t } = useTranslation();
  const { name } = useCurrentUser();
  const dayPeriod = useServerTime(getDayPeriod);

  return (
    <View style={styles.bar}>
      <BrandMark size={36} />
      <View style={styles.greeting}>
        <Typography variant="caption" color="secondaryText">
          {t(`home.greeting.${dayPeriod}`)}
        </Typography>
        <Typography role="heading" variant="heading" numberOfLines={1}>
          {name}
        </Typography>
      </View>
      <InboxButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.xs,
    paddingVertical: spacingScale.sm,
  },
  greeting: { flex: 1 },
});
