import sql from 'sql-template-tag';

import type { SessionUser } from '../../authorization/sessionUser.js';
import { buildCircularManageability, buildEventManageability } from '../../authorization/visibility.js';
import { type Queryable, queryRow } from '../../database/query.js';
import { buildClubScopeCondition } from '../clubs/queries.js';
import type { AssociationQueues, Statistics } from './schemas.js';

export function getAssociationQueues(database: Queryable, user: SessionUser): Promise<AssociationQueues> {
  return queryRow<AssociationQueues>(
    database,
    sql`
      SELECT * FROM (
        SELECT count(*) AS "clubApplicationCount", min(created_at) AS "oldestClubApplicationAt" FROM clubs
        WHERE status = 'pending' AND ${buildClubScopeCondition(user, 'managed')}
      ) AS club_applications, (
        SELECT count(*) AS "clubWithoutAdminCount" FROM clubs
        WHERE ${user.isStateAdmin} AND status = 'approved' AND ${buildClubScopeCondition(user, 'without_admin')}
      ) AS clubs_without_admin`,
  );
}

export function getStatistics(database: Queryable, user: SessionUser, now: Date): Promise<Statistics> {
  return queryRow<Statistics>(
    database,
    sql`
      WITH scoped_clubs AS (
        SELECT id, status FROM clubs
        WHERE ${buildClubScopeCondition(user, 'managed')} OR id = ANY(${user.adminClubIds})
      )
      SELECT
        (
          SELECT count(*) FROM skaters
          WHERE membership_status = 'approved' AND club_id IN (SELECT id FROM scoped_clubs)
        ) AS "memberCount",
        (SELECT count(*) FROM scoped_clubs WHERE status = 'approved') AS "clubCount",
        count(*) FILTER (WHERE status = 'published' AND reg_deadline > ${now}) AS "openEventCount",
        count(*) FILTER (WHERE status = 'draft') AS "draftEventCount",
        count(*) AS "eventCount",
        (SELECT max(published_at) FROM circulars WHERE ${buildCircularManageability(user)}) AS "lastCircularAt",
        (SELECT count(*) FROM districts WHERE active) AS "activeDistrictCount",
        (SELECT count(DISTINCT user_id) FROM role_grants WHERE district_id IS NOT NULL) AS "districtOfficialCount"
      FROM events WHERE ${buildEventManageability(user)}`,
  );
}
