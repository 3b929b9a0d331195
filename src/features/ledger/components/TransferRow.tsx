import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectableRow } from '@/core/selection/SelectableRow';
import type { SelectionStore } from '@/core/selection/selectionStore';
import { IconText } from '@/shared/components/IconText';

import { MatchChip } from './MatchChip';
import { formatTransferSubtitle, formatTransferTitle, type QueueRow } from '../transferRows';

type Props = {
  row: QueueRow;
  hasStatement: boolean;
  selectionStore: SelectionStore<QueueRow>;
  onOpenDetails: () => void;
};

export function TransferRow({ row, hasStatement, selectionStore, onOpenDetails }: Props): ReactElement {
  const { t } = useTranslation();
  const { transfer, match } = row;
  const title = formatTransferTitle(transfer);
  const needsRefund = transfer.entries.some((entry) => entry.status !== 'pending_payment');

  return (
    <SelectableRow
      row={row}
      selectionStore={selectionStore}
      title={title}
      subtitle={formatTransferSubtitle(transfer)}
      trailing={hasStatement && <MatchChip match={match} />}
      detailsLabel={t('approvals.details.open', { name: title })}
      onOpenDetails={onOpenDetails}
    >
      {needsRefund && <IconText icon={Undo2} color="warning" text={t('ledger.needsRefund')} />}
    </SelectableRow>
  );
}
