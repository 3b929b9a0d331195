import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Decision, DecisionResult } from '@/core/api/types';
import { showToast } from '@/shared/state/toastStore';

import { type QueueName, sendDecisions } from '../queueRequests';
import type { SelectionStore } from '../selectionStore';

export type DecisionFailure = {
  id: string;
  skaterName: string;
  outcome: Exclude<DecisionResult['outcome'], 'decided' | 'unchanged'>;
};

type QueueDecision = {
  /** Decides the selected requests and acknowledges the result. A thrown error keeps the selection. */
  decideSelection: (decision: Decision) => Promise<void>;
  /** The requests that the last decision could not change. */
  failures: DecisionFailure[];
  clearFailures: () => void;
};

const FEEDBACK_TYPES = {
  approve: NotificationFeedbackType.Success,
  reject: NotificationFeedbackType.Warning,
};

export function useQueueDecision(queueName: QueueName, selectionStore: SelectionStore): QueueDecision {
  const { t } = useTranslation();
  const [failures, setFailures] = useState<DecisionFailure[]>([]);

  const decideSelection = async (decision: Decision): Promise<void> => {
    const { requestsById, deselectRequests } = selectionStore.getState();
    const results = await sendDecisions(queueName, [...requestsById.keys()], decision);
    const newFailures = results.flatMap(({ id, outcome }) =>
      outcome === 'decided' || outcome === 'unchanged'
        ? []
        : { id, outcome, skaterName: requestsById.get(id)?.skaterName ?? '' },
    );
    const decidedCount = results.length - newFailures.length;

    deselectRequests(({ id }) => requestsById.has(id));
    setFailures(newFailures);
    if (decidedCount > 0) {
      showToast(t(`approvals.${queueName}.decided.${decision.decision}`, { count: decidedCount }));
    }
    void notificationAsync(
      newFailures.length > 0 ? NotificationFeedbackType.Error : FEEDBACK_TYPES[decision.decision],
    );
  };

  return { decideSelection, failures, clearFailures: () => setFailures([]) };
}
