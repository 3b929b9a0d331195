import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Decision, DecisionResult } from '@/core/api/types';
import { showToast } from '@/shared/state/toastStore';

import { type QueueName, sendDecisions } from '../api';
import type { QueuedRequest, RequestSelection } from '../queuedRequest';

type DecisionFailure = {
  skaterName: string;
  outcome: Exclude<DecisionResult['outcome'], 'decided' | 'unchanged'> | 'decided_by_other_user';
};

/** `successMessage` is absent when every request failed. */
export type FailureReport = { failures: DecisionFailure[]; successMessage: string | undefined };

export type DecisionQueue = {
  name: QueueName;
  selectionStore: RequestSelection;
  /** Decides `requests`, deselects them and acknowledges the result. A thrown error keeps the selection. */
  decideRequests: (requests: QueuedRequest[], decision: Decision) => Promise<void>;
  /** Set when the last decision could not change some requests. */
  failureReport: FailureReport | null;
  clearFailureReport: () => void;
};

const FEEDBACK_TYPES = {
  approve: NotificationFeedbackType.Success,
  reject: NotificationFeedbackType.Warning,
};

export function useDecisionQueue(name: QueueName, selectionStore: RequestSelection): DecisionQueue {
  const { t } = useTranslation();
  const [failureReport, setFailureReport] = useState<FailureReport | null>(null);

  const decideRequests = async (requests: QueuedRequest[], decision: Decision): Promise<void> => {
    const namesById = new Map(requests.map(({ id, skaterName }) => [id, skaterName]));
    const results = await sendDecisions(name, [...namesById.keys()], decision);
    const failures = results.flatMap(({ id, outcome, isDecidedByOtherUser }): DecisionFailure | [] =>
      outcome === 'decided' || outcome === 'unchanged'
        ? []
        : {
            outcome: isDecidedByOtherUser ? 'decided_by_other_user' : outcome,
            skaterName: namesById.get(id) ?? '',
          },
    );
    const count = results.length - failures.length;
    const successMessage = t(`approvals.${name}.decided.${decision.decision}`, { count });

    selectionStore.getState().deselectRows(({ id }) => namesById.has(id));
    if (failures.length > 0) {
      setFailureReport({ failures, successMessage: count > 0 ? successMessage : undefined });
      void notificationAsync(NotificationFeedbackType.Error);
      return;
    }
    setFailureReport(null);
    showToast(successMessage);
    void notificationAsync(FEEDBACK_TYPES[decision.decision]);
  };

  return {
    name,
    selectionStore,
    decideRequests,
    failureReport,
    clearFailureReport: () => setFailureReport(null),
  };
}
