import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonForm } from '@/core/components/ReasonSheet';
import { Typography } from '@/shared/components/Typography';

import type { TransferQueueState } from '../hooks/useTransferQueue';
import { formatTransferTitle, type QueueRow } from '../transferRows';

type Props = { queue: TransferQueueState; rows: QueueRow[]; onClose: () => void };

export function NotReceivedForm({ queue, rows, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ReasonForm
      message={t('ledger.notReceived.message')}
      confirmLabel={t('ledger.notReceived.confirm', { count: rows.length })}
      commonReasons={Object.values(t('ledger.commonReasons', { returnObjects: true }))}
      mutationFn={(reason) => queue.decideRows(rows, { decision: 'reject', reason })}
      onClose={onClose}
    >
      <Typography variant="small" weight="semibold" numberOfLines={3}>
        {rows.map(({ transfer }) => formatTransferTitle(transfer)).join(', ')}
      </Typography>
    </ReasonForm>
  );
}
