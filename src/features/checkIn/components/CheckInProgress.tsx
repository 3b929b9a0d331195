import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CheckInCounts, CheckInList } from '@/core/api/types';
import { Typography } from '@/shared/components/Typography';
import { formatCount } from '@/shared/formatting/numbers';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

import { useCheckInCountsQuery } from '../hooks/checkInQueries';

function countSavedCheckIns({ entries }: CheckInList): CheckInCounts {
  const confirmedEntries = entries.filter(({ status }) => status === 'confirmed');
  return {
    confirmedCount: confirmedEntries.length,
    checkedInCount: confirmedEntries.filter(({ isCheckedIn }) => isCheckedIn).length,
  };
}

export function CheckInProgress({ list }: { list: CheckInList }): ReactElement {
  const { t } = useTranslation();
  const countsQuery = useCheckInCountsQuery(list.event.id);
  const { confirmedCount, checkedInCount } = countsQuery.data ?? countSavedCheckIns(list);

  return (
    <View style={styles.summary}>
      <Typography variant="small" color="secondaryText">
        {list.event.title}
      </Typography>
      <Typography variant="title">
        {t('checkIn.progress', {
          checkedIn: formatCount(checkedInCount),
          total: formatCount(confirmedCount),
        })}
      </Typography>
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${(100 * checkedInCount) / Math.max(confirmedCount, 1)}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.lg },
  track: {
    height: 6,
    marginTop: spacingScale.sm,
    overflow: 'hidden',
    borderRadius: borderRadii.full,
    backgroundColor: colorTokens.cardBorder,
  },
  bar: { flex: 1, borderRadius: borderRadii.full, backgroundColor: colorTokens.success },
});
