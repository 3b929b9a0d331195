import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Decision, DecisionResult } from '@/core/api/types';
import { showToast } from '@/shared/state/toastStore';

import { type QueueName, sendDecisions } from '../queueRequests';
import type { SelectionStore } from '../selectionStore';

type DecisionFailure = {
  id: string;
  skaterName: string;
  outcome: Exclude<DecisionResult['outcome'], 'decided' | 'unchanged'>;
};

/** `successMessage` is absent when every request failed. */
export type FailureReport = { failures: DecisionFailure[]; successMessage: string | undefined };

type QueueDecision = {
  /** Decides the selected requests and acknowledges the result. A thrown error keeps the selection. */
  decideSelection: (decision: Decision) => Promise<void>;
  /** Set when the last decision could not change some requests. */
  failureReport: FailureReport | null;
  clearFailureReport: () => void;
};

const FEEDBACK_TYPES = {
  approve: NotificationFeedbackType.Success,
  reject: NotificationFeedbackType.Warning,
};

export function useQueueDecision(queueName: QueueName, selectionStore: SelectionStore): QueueDecision {
  const { t } = useTranslation();
  const [failureReport, setFailureReport] = useState<FailureReport | null>(null);

  const decideSelection = async (decision: Decision): Promise<void> => {
    const { requestsById, deselectRequests } = selectionStore.getState();
    const results = await sendDecisions(queueName, [...requestsById.keys()], decision);
    const failures = results.flatMap(({ id, outcome }) =>
      outcome === 'decided' || outcome === 'unchanged'
        ? []
        : { id, outcome, skaterName: requestsById.get(id)?.skaterName ?? '' },
    );
    const count = results.length - failures.length;
    const successMessage = t(`approvals.${queueName}.decided.${decision.decision}`, { count });

    deselectRequests(({ id }) => requestsById.has(id));
    if (failures.length > 0) {
      setFailureReport({ failures, successMessage: count > 0 ? successMessage : undefined });
      void notificationAsync(NotificationFeedbackType.Error);
      return;
    }
    setFailureReport(null);
    showToast(successMessage);
    void notificationAsync(FEEDBACK_TYPES[decision.decision]);
  };

  return { decideSelection, failureReport, clearFailureReport: () => setFailureReport(null) };
}
