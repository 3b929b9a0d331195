import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';

import { DecisionButtons } from './DecisionButtons';
import { DecisionFailureAlert } from './DecisionFailureAlert';
import { formatRejectionTitle, RejectionForm } from './RejectionForm';
import type { DecisionQueue } from '../hooks/useDecisionQueue';
import type { QueuedRequest } from '../selectionStore';

type Props = { queue: DecisionQueue; hasRows: boolean; hasSearch: boolean };

/** Approves or rejects the selected requests of a queue. */
export function DecisionBar({ queue, hasRows, hasSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const requestsById = useStore(queue.selectionStore, (state) => state.requestsById);
  const approval = useMutation({
    mutationFn: () => queue.decideRequests([...requestsById.values()], { decision: 'approve' }),
  });
  const [requestsToReject, setRequestsToReject] = useState<QueuedRequest[]>();
  const closeSheet = (): void => setRequestsToReject(undefined);
  const count = requestsById.size;

  const formatHint = (): string | undefined => {
    const [firstRequest] = requestsById.values();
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
            onReject={() => setRequestsToReject([...requestsById.values()])}
          />
        </ActionBar>
      )}
      {requestsToReject && (
        <BottomSheet title={formatRejectionTitle(queue, requestsToReject)} onClose={closeSheet}>
          <RejectionForm queue={queue} requests={requestsToReject} onClose={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
