import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickSpreadsheet } from '@/core/api/pickSpreadsheet';
import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Decision, Transfer } from '@/core/api/types';
import { createSelectionStore, type SelectionStore } from '@/core/selection/selectionStore';
import { formatCount } from '@/shared/formatting/numbers';
import { showToast } from '@/shared/state/toastStore';

import { matchStatement, sendTransferDecisions } from '../api';
import { buildQueueRows, isMatched, type QueueRow, type Statement } from '../transferRows';

export type TransferQueueState = {
  eventId: string;
  selectionStore: SelectionStore<QueueRow>;
  statement: Statement | undefined;
  /** Picks a file and selects its matches. A failure keeps the previous statement and selection. */
  upload: UseMutationResult<void, Error, void>;
  /** Decides `rows`, deselects them and acknowledges the result. A thrown error keeps the selection. */
  decideRows: (rows: QueueRow[], decision: Decision) => Promise<void>;
  /** The transfers that the last decision could not change. */
  skippedTransfers: Transfer[];
  clearSkippedTransfers: () => void;
};

export function useTransferQueue(eventId: string): TransferQueueState {
  const { t } = useTranslation();
  const [selectionStore] = useState(createSelectionStore<QueueRow>);
  const [statement, setStatement] = useState<Statement>();
  const [skippedTransfers, setSkippedTransfers] = useState<Transfer[]>([]);
  const { selectRows, deselectRows } = selectionStore.getState();

  const uploadStatement = async (): Promise<void> => {
    const bytes = await pickSpreadsheet(t('ledger.statement.tooLarge'));
    if (!bytes) return;

    const { items, creditCount, transfers } = await matchStatement(eventId, bytes);
    const newStatement = {
      matchesByTransferId: new Map(items.map((match) => [match.transferId, match])),
      creditCount,
    };
    setStatement(newStatement);
    deselectRows(() => true);
    selectRows(buildQueueRows(transfers, newStatement).filter(isMatched));
  };
  const upload = useMutation({ mutationFn: uploadStatement, meta: INLINE_ERROR });

  const decideRows = async (rows: QueueRow[], decision: Decision): Promise<void> => {
    const transfers = rows.map((row) => row.transfer);
    const results = await sendTransferDecisions(eventId, transfers, decision);
    const decidedIds = new Set(
      results.filter(({ outcome }) => outcome === 'decided' || outcome === 'unchanged').map(({ id }) => id),
    );
    const rowIds = new Set(rows.map((row) => row.id));
    deselectRows(({ id }) => rowIds.has(id));
    setSkippedTransfers(transfers.filter(({ id }) => !decidedIds.has(id)));

    const count = decidedIds.size;
    if (count > 0)
      showToast(t(`ledger.decided.${decision.decision}`, { count, formattedCount: formatCount(count) }));
    void notificationAsync(
      count === rows.length ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
    );
  };

  return {
    eventId,
    selectionStore,
    statement,
    upload,
    decideRows,
    skippedTransfers,
    clearSkippedTransfers: () => setSkippedTransfers([]),
  };
}
