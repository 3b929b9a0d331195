import type { PoolClient } from 'pg';

import { assertDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import { insertAuditRecords } from '../audit/queries.js';
import { type EventContent, findLastPayee } from '../events/queries.js';
import type { Payee } from '../events/schemas.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { listRoleHolderIds } from '../users/roleQueries.js';

/** `districtId` is `null` for state events. */
export async function readLastPayee(
  { pool }: Dependencies,
  user: SessionUser,
  districtId: string | null,
): Promise<{ payee: Payee | null }> {
  assertDistrictScope(user, districtId);
  return { payee: (await findLastPayee(pool, districtId)) ?? null };
}

/** Families pay whichever account the event names, so every state admin learns of a change. */
export async function reportPayeeChange(
  client: PoolClient,
  user: SessionUser,
  { event, storedEvent }: { event: EventContent; storedEvent: EventContent },
  createdAt: Date,
): Promise<void> {
  const upiId = event.payee?.upiId ?? null;
  const previousUpiId = storedEvent.payee?.upiId ?? null;
  await insertAuditRecords(client, {
    actorId: user.id,
    action: 'event_payee_changed',
    targetIds: [event.id],
    details: { upiId, previousUpiId },
    createdAt,
  });

  const stateAdminIds = await listRoleHolderIds(client, { role: 'state_admin' });
  await insertNotifications(
    client,
    stateAdminIds.map((userId) => ({
      recipient: { userId },
      type: upiId ? 'event_payee_changed' : 'event_payee_removed',
      targetId: event.id,
      parameters: { eventTitle: event.title, upiId: upiId ?? previousUpiId ?? '' },
    })),
    createdAt,
  );
}
