import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EntryStatus, EventEntryCounts } from '@/core/api/types';
import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import { Card } from '@/shared/components/Card';
import { Typography } from '@/shared/components/Typography';
import { formatCount } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';
import { borderRadii, colorTokens, spacingScale } from '@/shared/theme';

const ACTIVE_STATUSES: EntryStatus[] = ['confirmed', 'pending_club', 'pending_payment'];
const INACTIVE_STATUSES: EntryStatus[] = ['rejected', 'withdrawn'];

type Props = { counts: EventEntryCounts; isCancelled?: boolean };

export function EntryCountsCard({ counts: { countsByStatus }, isCancelled }: Props): ReactElement {
  const { t } = useTranslation();
  const statuses: EntryStatus[] = isCancelled ? ['cancelled'] : ACTIVE_STATUSES;
  const inactiveSummary = joinDetails(
    INACTIVE_STATUSES.filter((status) => countsByStatus[status] > 0).map(
      (status) => `${t(`common.entryStatus.${status}`)}: ${formatCount(countsByStatus[status])}`,
    ),
  );

  return (
    <Card>
      <View style={styles.figures}>
        {statuses.map((status) => (
          <View key={status} accessible style={styles.figure}>
            <Typography variant="title">{formatCount(countsByStatus[status])}</Typography>
            <Typography variant="caption" color="secondaryText">
              {t(`common.entryStatus.${status}`)}
            </Typography>
          </View>
        ))}
      </View>
      {!isCancelled && (
        <View style={styles.bar}>
          {ACTIVE_STATUSES.map((status) => (
            <View
              key={status}
              style={{
                flexGrow: countsByStatus[status],
                backgroundColor: colorTokens[ENTRY_STATUS_APPEARANCES[status].color],
              }}
            />
          ))}
        </View>
      )}
      {inactiveSummary ? (
        <Typography variant="small" color="secondaryText">
          {inactiveSummary}
        </Typography>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacingScale.sm },
  figure: { flex: 1 },
  bar: {
    height: 6,
    flexDirection: 'row',
    marginTop: spacingScale.xs,
    overflow: 'hidden',
    borderRadius: borderRadii.full,
    backgroundColor: colorTokens.raised,
  },
});
