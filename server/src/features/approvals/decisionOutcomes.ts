import { hasClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { RequestError } from '../../http/RequestError.js';

/** `unchanged` is the repeat of an earlier decision; the last three are error codes. */
export const DECISION_OUTCOMES = [
  'decided',
  'unchanged',
  'already_decided',
  'forbidden',
  'not_found',
] as const;

export type DecisionResult = { id: string; outcome: (typeof DECISION_OUTCOMES)[number] };

type ClubRequest = { id: string; clubId: string; status: string };
type Statuses = { pendingStatus: string; decidedStatus: string };

/** Returns the result for each of `ids`, and the `requests` that the decision changes. */
export function classifyDecision<Request extends ClubRequest>(
  user: SessionUser,
  ids: string[],
  requests: Request[],
  { pendingStatus, decidedStatus }: Statuses,
): { results: DecisionResult[]; decidableRequests: Request[] } {
  const getOutcome = (request: Request | undefined): DecisionResult['outcome'] => {
    if (!request) return 'not_found';
    if (!hasClubScope(user, request.clubId)) return 'forbidden';
    if (request.status === decidedStatus) return 'unchanged';
    return request.status === pendingStatus ? 'decided' : 'already_decided';
  };

  const requestsById = new Map(requests.map((request) => [request.id, request]));
  return {
    results: ids.map((id) => ({ id, outcome: getOutcome(requestsById.get(id)) })),
    decidableRequests: requests.filter((request) => getOutcome(request) === 'decided'),
  };
}

export function assertDecisionsAccepted(results: DecisionResult[]): void {
  for (const { outcome } of results) {
    if (outcome !== 'decided' && outcome !== 'unchanged') throw new RequestError(outcome);
  }
}
