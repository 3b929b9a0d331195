import sql from 'sql-template-tag';

import { executeStatement, type Queryable } from '../../database/query.js';
import type { AuditAction } from './actions.js';

type AuditRecordDraft = {
  actorId: string;
  action: AuditAction;
  /** One row is written per ID. */
  targetIds: string[];
  /** IDs and enum values only: a personal field stored here would survive account deletion. */
  details?: Record<string, string | number | null>;
  createdAt: Date;
};

/** Records a staff action. Call it in the transaction of that action. */
export async function insertAuditRecords(database: Queryable, draft: AuditRecordDraft): Promise<void> {
  const { actorId, action, targetIds, details = {}, createdAt } = draft;
  await executeStatement(
    database,
    sql`
      INSERT INTO audit_records (actor_id, action, target_id, details, created_at)
      SELECT ${actorId}, ${action}, unnest(${targetIds}::uuid[]), ${details}, ${createdAt}`,
  );
}
