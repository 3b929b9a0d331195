import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryStatus, EventEntryCounts } from '@/core/api/types';
import { ENTRY_STATUS_APPEARANCES } from '@/core/components/EntryStatusChip';
import { Card } from '@/shared/components/Card';
import { FigureRow } from '@/shared/components/FigureRow';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { Typography } from '@/shared/components/Typography';
import { formatCount } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';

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
      <FigureRow
        figures={statuses.map((status) => ({
          label: t(`common.entryStatus.${status}`),
          count: countsByStatus[status],
        }))}
      />
      {!isCancelled && (
        <ProportionBar
          segments={ACTIVE_STATUSES.map((status) => ({
            count: countsByStatus[status],
            color: ENTRY_STATUS_APPEARANCES[status].color,
          }))}
        />
      )}
      {inactiveSummary ? (
        <Typography variant="small" color="secondaryText">
          {inactiveSummary}
        </Typography>
      ) : null}
    </Card>
  );
}
