import { assertAllowed, isStaff } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { removeDuplicates } from '../../http/fields.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { insertAuditRecords } from '../audit/queries.js';
import { softDeleteSkaters } from '../skaterManagement/deletion.js';
import { lockSkaters } from '../skaters/queries.js';
import { getImport, listSkaterImports, listUndoableSkaters } from './queries.js';
import type { SkaterImport, UndoResult } from './schemas.js';

export function readSkaterImports(
  { pool }: Dependencies,
  user: SessionUser,
  query: PageQuery,
): Promise<Page<SkaterImport>> {
  assertAllowed(isStaff(user));
  return listSkaterImports(pool, user, query);
}

/** Deletes the import's skaters that are unclaimed and have no entry. A repeat deletes none. */
export function undoImport(
  { pool, clock }: Dependencies,
  user: SessionUser,
  importId: string,
): Promise<UndoResult> {
  return runInTransaction(pool, async (client) => {
    const { actorId } = await getImport(client, importId);
    assertAllowed(user.isStateAdmin || (actorId === user.id && isStaff(user)));

    const candidates = await listUndoableSkaters(client, user, importId);
    await lockSkaters(
      client,
      candidates.map((skater) => skater.id),
    );
    // A claim or an entry can have been committed while the lock was awaited.
    const skaters = await listUndoableSkaters(client, user, importId);

    const now = clock.getCurrentTime();
    await softDeleteSkaters(
      client,
      skaters.map((skater) => skater.id),
      { actorId: user.id, deletedAt: now },
    );
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'club_import_undone',
      targetIds: removeDuplicates(skaters.flatMap((skater) => skater.clubId ?? [])),
      details: { importId },
      createdAt: now,
    });
    return { deletedCount: skaters.length };
  });
}
