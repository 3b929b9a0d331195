import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Decision } from '@/core/api/types';
import { RecordSheet } from '@/core/components/RecordSheet';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { formatCount, formatRupees } from '@/shared/formatting/numbers';

import { NotReceivedForm } from './NotReceivedForm';
import type { TransferQueueState } from '../hooks/useTransferQueue';
import { formatTransferTitle, isMatched, sumAmounts } from '../transferRows';

type Props = { queue: TransferQueueState; hasRows: boolean };

/** Marks the selected transfers received or not received. */
export function TransferDecisionBar({ queue, hasRows }: Props): ReactElement {
  const { t } = useTranslation();
  const rows = [...useStore(queue.selectionStore, (state) => state.rowsById).values()];
  const [openSheet, setOpenSheet] = useState<Decision['decision']>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const approval = useMutation({
    mutationFn: () => queue.decideRows(rows, { decision: 'approve' }),
    meta: openSheet && INLINE_ERROR,
    onSuccess: closeSheet,
  });

  const count = rows.length;
  const unmatchedCount = rows.filter((row) => !isMatched(row)).length;
  const approveLabel = t('ledger.markSelected', {
    formattedCount: formatCount(count),
    amount: formatRupees(sumAmounts(rows)),
  });
  // A reversal takes one transfer at a time, so a batch that no statement supports is confirmed first.
  const needsConfirmation = count > 1 && unmatchedCount > 0;

  return (
    <>
      {(hasRows || count > 0 || queue.skippedTransfers.length > 0) && (
        <ActionBar hint={count === 0 && hasRows ? t('ledger.selectionHint') : undefined}>
          {queue.skippedTransfers.length > 0 && <SkippedTransfersAlert queue={queue} />}
          {(hasRows || count > 0) && (
            <ButtonRow>
              {count > 0 && unmatchedCount === count && (
                <Button
                  variant="danger"
                  label={t('ledger.notReceived.action')}
                  requiresConnection
                  disabled={approval.isPending}
                  onPress={() => setOpenSheet('reject')}
                />
              )}
              <Button
                icon={Check}
                label={count > 0 ? approveLabel : t('ledger.markReceived')}
                requiresConnection
                disabled={count === 0}
                isLoading={approval.isPending}
                onPress={() => (needsConfirmation ? setOpenSheet('approve') : approval.mutate())}
              />
            </ButtonRow>
          )}
        </ActionBar>
      )}
      {openSheet && (
        <RecordSheet
          record={count > 0 ? rows : undefined}
          notice={{ title: t('ledger.title'), message: t('ledger.noLongerWaiting') }}
          onClose={closeSheet}
        >
          {(selectedRows) =>
            openSheet === 'reject' ? (
              <BottomSheet title={t('ledger.notReceived.action')} onClose={closeSheet}>
                <NotReceivedForm queue={queue} rows={selectedRows} onClose={closeSheet} />
              </BottomSheet>
            ) : (
              <ConfirmationSheet
                title={approveLabel}
                message={t('ledger.unmatchedWarning', {
                  count: unmatchedCount,
                  formattedCount: formatCount(unmatchedCount),
                })}
                confirmLabel={t('ledger.markReceived')}
                mutation={approval}
                onConfirm={() => approval.mutate()}
                onClose={closeSheet}
              />
            )
          }
        </RecordSheet>
      )}
    </>
  );
}

const MAX_NAMED_TRANSFER_COUNT = 3;

function SkippedTransfersAlert({ queue }: Pick<Props, 'queue'>): ReactElement {
  const { t } = useTranslation();
  const { skippedTransfers, clearSkippedTransfers } = queue;
  const titles = skippedTransfers.slice(0, MAX_NAMED_TRANSFER_COUNT).map(formatTransferTitle);
  return (
    <InlineAlert
      tone="warning"
      title={t('ledger.skipped.title', { count: skippedTransfers.length })}
      message={[t('ledger.skipped.message'), ...titles].join('\n')}
      action={{ label: t('common.done'), onPress: clearSkippedTransfers }}
    />
  );
}
