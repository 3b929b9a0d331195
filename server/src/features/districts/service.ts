import { assertDistrictScope, assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import type { Queryable } from '../../database/query.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import type { AuditAction } from '../audit/actions.js';
import { insertAuditRecords } from '../audit/queries.js';
import { KARNATAKA_DISTRICTS } from './karnatakaDistricts.js';
import {
  getDistrict,
  insertDistrict,
  insertMissingDistricts,
  isDistrictActive,
  listDistricts,
  lockDistrict,
  updateDistrict,
} from './queries.js';
import type { District, DistrictChanges, DistrictListQuery, NewDistrict } from './schemas.js';

export function readDistricts({ pool }: Dependencies, query: DistrictListQuery): Promise<Page<District>> {
  return listDistricts(pool, query);
}

export function readDistrict({ pool }: Dependencies, districtId: string): Promise<District> {
  return getDistrict(pool, districtId);
}

export function createDistrict(
  { pool, clock }: Dependencies,
  user: SessionUser,
  newDistrict: NewDistrict,
): Promise<District> {
  assertStateAdmin(user);

  return runInTransaction(pool, async (client) => {
    await assertNotCreated(client, 'districts', newDistrict.id);
    await insertDistrict(client, newDistrict);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'district_created',
      targetIds: [newDistrict.id],
      createdAt: clock.getCurrentTime(),
    });
    return getDistrict(client, newDistrict.id);
  });
}

/** A repeated request changes nothing. */
export function addKarnatakaDistricts({ pool, clock }: Dependencies, user: SessionUser): Promise<void> {
  assertStateAdmin(user);

  return runInTransaction(pool, async (client) => {
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'district_created',
      targetIds: await insertMissingDistricts(client, KARNATAKA_DISTRICTS),
      createdAt: clock.getCurrentTime(),
    });
  });
}

/** A district official may change the contact details; every other field needs a state admin. */
export function editDistrict(
  { pool, clock }: Dependencies,
  user: SessionUser,
  districtId: string,
  changes: DistrictChanges,
): Promise<District> {
  assertDistrictScope(user, districtId);
  const { contactPhone, contactEmail, ...restrictedChanges } = changes;
  if (Object.keys(restrictedChanges).length > 0) assertStateAdmin(user);

  return runInTransaction(pool, async (client) => {
    const storedDistrict = await lockDistrict(client, districtId);
    const district = { ...storedDistrict, ...changes };
    await updateDistrict(client, district);
    await insertAuditRecords(client, {
      actorId: user.id,
      action: getEditAction(storedDistrict, district),
      targetIds: [districtId],
      names: { old: storedDistrict.name, new: district.name },
      createdAt: clock.getCurrentTime(),
    });
    return getDistrict(client, districtId);
  });
}

export async function assertDistrictActive(database: Queryable, districtId: string): Promise<void> {
  if (!(await isDistrictActive(database, districtId))) {
    throw new RequestError('district_unavailable', { field: 'districtId' });
  }
}

function getEditAction(storedDistrict: District, district: District): AuditAction {
  if (district.active === storedDistrict.active) return 'district_updated';
  return district.active ? 'district_reactivated' : 'district_deactivated';
}
