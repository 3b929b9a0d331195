import { isDeepStrictEqual } from 'node:util';

import { assertDistrictScope, assertOrganizer } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { cancelBroadcast, insertBroadcast } from '../broadcasts/queries.js';
import { assertAttachable } from '../files/attachments.js';
import { splitAttachmentInputs } from '../files/attachmentTitles.js';
import { resolveAudience } from './audience.js';
import { insertCircular, lockCircular, markCircularRetracted, updateCircularContent } from './queries.js';
import { readCircular } from './reads.js';
import type { Circular, CircularChanges, NewCircular } from './schemas.js';

export async function publishCircular(
  dependencies: Dependencies,
  user: SessionUser,
  newCircular: NewCircular,
): Promise<Circular> {
  assertOrganizer(user);
  const { id, circularType, title } = newCircular;
  const { sources, titles } = splitAttachmentInputs(newCircular.attachments);

  await runInTransaction(dependencies.pool, async (client) => {
    await assertNotCreated(client, 'circulars', id);
    const audience = await resolveAudience(client, user, newCircular);
    await assertAttachable(client, user, { sources, storedSources: [], field: 'attachments' });

    const createdAt = dependencies.clock.getCurrentTime();
    await insertCircular(
      client,
      { ...newCircular, ...audience, attachments: sources, attachmentTitles: titles },
      user.id,
      createdAt,
    );
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'circular_published',
      targetIds: [id],
      createdAt,
    });
    await insertBroadcast(
      client,
      audience,
      { type: `${circularType}_published`, targetId: id, parameters: { circularTitle: title } },
      createdAt,
    );
  });
  return readCircular(dependencies, user, id);
}

/** Changes the content without notifying the audience again. */
export async function correctCircular(
  dependencies: Dependencies,
  user: SessionUser,
  circularId: string,
  { version, ...changes }: CircularChanges,
): Promise<Circular> {
  await runInTransaction(dependencies.pool, async (client) => {
    const storedCircular = await lockCircular(client, circularId);
    assertDistrictScope(user, storedCircular.districtId);
    if (storedCircular.retractedAt) throw new RequestError('circular_retracted');
    const { sources, titles } = splitAttachmentInputs(
      changes.attachments ?? storedCircular.attachments,
      storedCircular.attachmentTitles,
    );
    const circular = { ...storedCircular, ...changes, attachments: sources, attachmentTitles: titles };
    if (isDeepStrictEqual(circular, storedCircular)) return;
    if (version !== undefined && version !== storedCircular.version)
      throw new RequestError('circular_version_stale');
    await assertAttachable(client, user, {
      sources,
      storedSources: storedCircular.attachments,
      field: 'attachments',
    });

    const createdAt = dependencies.clock.getCurrentTime();
    await updateCircularContent(client, circular, createdAt);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'circular_corrected',
      targetIds: [circularId],
      names: { old: storedCircular.title, new: circular.title },
      createdAt,
    });
  });
  return readCircular(dependencies, user, circularId);
}

export async function retractCircular(
  dependencies: Dependencies,
  user: SessionUser,
  circularId: string,
): Promise<Circular> {
  await runInTransaction(dependencies.pool, async (client) => {
    const circular = await lockCircular(client, circularId);
    assertDistrictScope(user, circular.districtId);
    if (circular.retractedAt) return;

    const createdAt = dependencies.clock.getCurrentTime();
    await markCircularRetracted(client, circularId, createdAt);
    await cancelBroadcast(client, circularId);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'circular_retracted',
      targetIds: [circularId],
      createdAt,
    });
  });
  return readCircular(dependencies, user, circularId);
}
