import { hasClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { RequestError } from '../../http/RequestError.js';

/** `unchanged` is the repeat of the user's own decision; the last three are error codes. */
export const DECISION_OUTCOMES = [
  'decided',
  'unchanged',
  'already_decided',
  'forbidden',
  'not_found',
] as const;

export type DecisionResult = {
  id: string;
  outcome: (typeof DECISION_OUTCOMES)[number];
  isDecidedByOtherUser?: true;
};

type ClubRequest = { id: string; clubId: string; status: string; decidedBy: string | null };
/** `decidedStatus` is the result of this decision, and `decisionStatuses` holds the results of an approval and a rejection. */
type Statuses = { pendingStatus: string; decidedStatus: string; decisionStatuses: string[] };

/** Returns the result for each of `ids`, and the `requests` that the decision changes. */
export function classifyDecision<Request extends ClubRequest>(
  user: SessionUser,
  ids: string[],
  requests: Request[],
  { pendingStatus, decidedStatus, decisionStatuses }: Statuses,
): { results: DecisionResult[]; decidableRequests: Request[] } {
  const classifyRequest = (request: Request | undefined): Omit<DecisionResult, 'id'> => {
    if (!request) return { outcome: 'not_found' };
    if (!hasClubScope(user, request.clubId)) return { outcome: 'forbidden' };
    const { status, decidedBy } = request;
    if (status === pendingStatus) return { outcome: 'decided' };
    if (status === decidedStatus && decidedBy === user.id) return { outcome: 'unchanged' };
    return decisionStatuses.includes(status) && decidedBy !== null && decidedBy !== user.id
      ? { outcome: 'already_decided', isDecidedByOtherUser: true }
      : { outcome: 'already_decided' };
  };

  const requestsById = new Map(requests.map((request) => [request.id, request]));
  return {
    results: ids.map((id) => ({ id, ...classifyRequest(requestsById.get(id)) })),
    decidableRequests: requests.filter((request) => classifyRequest(request).outcome === 'decided'),
  };
}

export function assertDecisionsAccepted(results: DecisionResult[]): void {
  for (const { outcome } of results) {
    if (outcome !== 'decided' && outcome !== 'unchanged') throw new RequestError(outcome);
  }
}
