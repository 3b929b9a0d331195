import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProportionBar } from '@/shared/components/ProportionBar';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

import { type CheckInTotals, formatProgress } from '../checkInTotals';

type Props = { eventTitle: string; totals: CheckInTotals };

export function CheckInProgress({ eventTitle, totals }: Props): ReactElement {
  return (
    <View style={styles.progress}>
      <View>
        <Typography variant="small" color="secondaryText" numberOfLines={2}>
          {eventTitle}
        </Typography>
        <Typography variant="title">{formatProgress(totals)}</Typography>
      </View>
      <ProportionBar
        segments={[
          { count: totals.checkedInCount, color: 'success' },
          { count: totals.confirmedCount - totals.checkedInCount },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacingScale.sm, paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.lg },
});
