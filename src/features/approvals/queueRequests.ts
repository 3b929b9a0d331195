import { callApi } from '@/core/api/apiClient';
import type { Decision, DecisionResult } from '@/core/api/types';

// The server's limit for one request.
const MAX_BULK_ID_COUNT = 500;

const DECISION_PATHS = {
  memberships: '/membership-requests/decisions',
  entries: '/entry-requests/decisions',
} as const;

export type QueueName = keyof typeof DECISION_PATHS;

/** Decides any number of requests. After a failure it can be repeated: a decided ID is reported as `unchanged`. */
export async function sendDecisions(
  queueName: QueueName,
  ids: string[],
  decision: Decision,
): Promise<DecisionResult[]> {
  const results: DecisionResult[] = [];
  for (let startIndex = 0; startIndex < ids.length; startIndex += MAX_BULK_ID_COUNT) {
    const body = { ...decision, ids: ids.slice(startIndex, startIndex + MAX_BULK_ID_COUNT) };
    const response = await callApi((apiClient) => apiClient.POST(DECISION_PATHS[queueName], { body }));
    results.push(...response.results);
  }
  return results;
}
