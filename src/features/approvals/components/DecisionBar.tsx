import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RecordSheet } from '@/core/components/RecordSheet';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';

import { DecisionButtons } from './DecisionButtons';
import { DecisionFailureAlert } from './DecisionFailureAlert';
import { formatRejectionTitle, RejectionForm } from './RejectionForm';
import type { DecisionQueue } from '../hooks/useDecisionQueue';

type Props = { queue: DecisionQueue; hasRows: boolean; hasSearch: boolean };

/** Approves or rejects the selected requests of a queue. */
export function DecisionBar({ queue, hasRows, hasSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const rowsById = useStore(queue.selectionStore, (state) => state.rowsById);
  const selectedRequests = [...rowsById.values()];
  const approval = useMutation({
    mutationFn: () => queue.decideRequests(selectedRequests, { decision: 'approve' }),
  });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const count = rowsById.size;

  const formatHint = (): string | undefined => {
    const [firstRequest] = selectedRequests;
    if (!firstRequest) return t('approvals.selectionHint');
    // A search can hide selected rows.
    if (hasSearch)
      return t('approvals.selected', { count, name: firstRequest.skaterName, otherCount: count - 1 });
    return undefined;
  };

  return (
    <>
      {queue.failureReport && (
        <DecisionFailureAlert {...queue.failureReport} onDismiss={queue.clearFailureReport} />
      )}
      {(hasRows || count > 0) && (
        <ActionBar hint={formatHint()}>
          <DecisionButtons
            approveLabel={count === 0 ? t('approvals.approve') : t('approvals.approveSelected', { count })}
            disabled={count === 0}
            isApproving={approval.isPending}
            onApprove={() => approval.mutate()}
            onReject={() => setIsSheetOpen(true)}
          />
        </ActionBar>
      )}
      {isSheetOpen && (
        <RecordSheet
          record={count > 0 ? selectedRequests : undefined}
          notice={{ title: t('approvals.reject'), message: t('approvals.noLongerWaiting') }}
          onClose={closeSheet}
        >
          {(requests) => (
            <BottomSheet title={formatRejectionTitle(queue, requests)} onClose={closeSheet}>
              <RejectionForm queue={queue} requests={requests} onClose={closeSheet} />
            </BottomSheet>
          )}
        </RecordSheet>
      )}
    </>
  );
}
