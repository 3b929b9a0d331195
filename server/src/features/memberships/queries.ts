import type { PoolClient } from 'pg';
import sql from 'sql-template-tag';

import { executeStatement, type Queryable, queryRow, queryRows } from '../../database/query.js';
import type { MembershipRequest, NewMembershipRequest } from './schemas.js';

type LockedMembershipRequest = MembershipRequest & {
  ownerUserId: string;
  clubName: string;
  decidedBy: string | null;
};

export const NEXT_REGISTRATION_NO = sql`'RB-' || to_char(nextval('registration_numbers'), 'FM999000000')`;

const REQUEST_COLUMNS = sql`
  requests.id, requests.skater_id AS "skaterId", requests.club_id AS "clubId", requests.status,
  requests.created_at AS "createdAt"`;

export function getMembershipRequest(database: Queryable, requestId: string): Promise<MembershipRequest> {
  return queryRow(
    database,
    sql`SELECT ${REQUEST_COLUMNS} FROM membership_requests AS requests WHERE id = ${requestId}`,
  );
}

/** A request is guarded by the lock of its skater. Unknown IDs are left out of the result. */
export async function lockMembershipRequests(
  client: PoolClient,
  requestIds: string[],
): Promise<LockedMembershipRequest[]> {
  await executeStatement(
    client,
    sql`
      SELECT FROM skaters WHERE id IN (SELECT skater_id FROM membership_requests WHERE id = ANY(${requestIds}))
      ORDER BY id FOR NO KEY UPDATE`,
  );
  return queryRows(
    client,
    sql`
      SELECT ${REQUEST_COLUMNS}, skaters.owner_user_id AS "ownerUserId", clubs.name AS "clubName",
        requests.decided_by AS "decidedBy"
      FROM membership_requests AS requests
      JOIN skaters ON skaters.id = requests.skater_id
      JOIN clubs ON clubs.id = requests.club_id
      WHERE requests.id = ANY(${requestIds})`,
  );
}

export async function insertMembershipRequest(
  client: PoolClient,
  { id, skaterId, clubId }: NewMembershipRequest,
  now: Date,
): Promise<void> {
  await executeStatement(
    client,
    sql`
      INSERT INTO membership_requests (id, skater_id, club_id, status, created_at)
      VALUES (${id}, ${skaterId}, ${clubId}, 'pending', ${now})`,
  );
  await executeStatement(
    client,
    sql`UPDATE skaters SET club_id = ${clubId}, membership_status = 'pending' WHERE id = ${skaterId}`,
  );
}

/** Lists the clubs of those of the skaters who are approved members. */
export function listApprovedMemberships(
  client: PoolClient,
  skaterIds: string[],
): Promise<Record<'skaterId' | 'clubId' | 'clubName', string>[]> {
  return queryRows(
    client,
    sql`
      SELECT skaters.id AS "skaterId", clubs.id AS "clubId", clubs.name AS "clubName"
      FROM skaters JOIN clubs ON clubs.id = skaters.club_id
      WHERE skaters.id = ANY(${skaterIds}) AND skaters.membership_status = 'approved'`,
  );
}

/** Detaches the skaters from their clubs and cancels their pending requests. */
export async function clearMemberships(
  client: PoolClient,
  skaterIds: string[],
  reason: string | null,
): Promise<void> {
  await executeStatement(
    client,
    sql`UPDATE membership_requests SET status = 'cancelled' WHERE skater_id = ANY(${skaterIds}) AND status = 'pending'`,
  );
  await executeStatement(
    client,
    sql`
      UPDATE skaters SET club_id = NULL, membership_status = 'none', membership_reason = ${reason}
      WHERE id = ANY(${skaterIds})`,
  );
}

/** Decides the requests and their skaters' memberships. The first approval assigns the registration number. */
export async function updateMembershipDecisions(
  client: PoolClient,
  requestIds: string[],
  {
    status,
    reason,
    decidedBy,
  }: { status: 'approved' | 'rejected'; reason: string | null; decidedBy: string },
): Promise<void> {
  await executeStatement(
    client,
    sql`
      WITH decided_requests AS (
        UPDATE membership_requests SET status = ${status}, decided_by = ${decidedBy}
        WHERE id = ANY(${requestIds}) RETURNING skater_id
      )
      UPDATE skaters SET membership_status = ${status}, membership_reason = ${reason},
        registration_no = CASE
          WHEN registration_no IS NULL AND ${status === 'approved'}
            THEN ${NEXT_REGISTRATION_NO}
          ELSE registration_no
        END
      WHERE id IN (SELECT skater_id FROM decided_requests)`,
  );
}
