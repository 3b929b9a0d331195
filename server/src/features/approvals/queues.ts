import { assertApprover, assertClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { mapPage, type Page } from '../../http/pagination.js';
import { calculateCompetitionAge } from '../events/categoryRules.js';
import { buildFileUrl } from '../files/signedUrls.js';
import { getClubQueue } from './countQueries.js';
import { decideEntries } from './entryDecisions.js';
import { decideMembershipRequests } from './membershipDecisions.js';
import { listPendingEntries, listPendingMemberships } from './queueQueries.js';
import type {
  BulkDecision,
  BulkDecisionResult,
  ClubQueue,
  EntryQueueQuery,
  MembershipQueueQuery,
  PendingEntry,
  PendingMembership,
} from './schemas.js';
import { buildSkaterSummary } from './skaterSummaries.js';

export function readClubQueue({ pool }: Dependencies, user: SessionUser, clubId: string): Promise<ClubQueue> {
  assertClubScope(user, clubId);
  return getClubQueue(pool, clubId);
}

export async function readMembershipQueue(
  dependencies: Dependencies,
  user: SessionUser,
  query: MembershipQueueQuery,
): Promise<Page<PendingMembership>> {
  assertQueueScope(user, query.clubId);
  const page = await listPendingMemberships(dependencies.pool, user, query);
  return mapPage(page, (request) => buildSkaterSummary(dependencies, request));
}

export async function readEntryQueue(
  dependencies: Dependencies,
  user: SessionUser,
  query: EntryQueueQuery,
): Promise<Page<PendingEntry>> {
  assertQueueScope(user, query.clubId);
  const page = await listPendingEntries(dependencies.pool, user, query);
  return mapPage(page, (row) => ({
    id: row.id,
    eventId: row.eventId,
    eventTitle: row.eventTitle,
    eventEntryCount: row.eventEntryCount,
    skaterId: row.skaterId,
    skaterName: row.skaterName,
    clubId: row.clubId,
    categories: row.categories,
    isPaid: row.isPaid,
    isProfileVisible: row.isProfileVisible,
    hasDuplicate: row.hasDuplicate,
    hasIdentityChange: row.hasIdentityChange,
    age: row.dob === null ? null : calculateCompetitionAge(row.dob, row),
    thumbnailUrl: row.photoFileId && buildFileUrl(dependencies, row.photoFileId, 'thumbnail'),
  }));
}

export async function decideMembershipQueue(
  dependencies: Dependencies,
  user: SessionUser,
  { ids, ...decision }: BulkDecision,
): Promise<BulkDecisionResult> {
  assertApprover(user);
  return { results: await decideMembershipRequests(dependencies, user, ids, decision) };
}

export async function decideEntryQueue(
  dependencies: Dependencies,
  user: SessionUser,
  { ids, ...decision }: BulkDecision,
): Promise<BulkDecisionResult> {
  assertApprover(user);
  return { results: await decideEntries(dependencies, user, ids, decision) };
}

function assertQueueScope(user: SessionUser, clubId: string | undefined): void {
  assertApprover(user);
  if (clubId) assertClubScope(user, clubId);
}
