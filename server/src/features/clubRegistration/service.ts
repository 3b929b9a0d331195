import { assertAllowed, assertDistrictScope, hasDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getClub } from '../clubs/queries.js';
import type { ClubDetail } from '../clubs/schemas.js';
import { applyForClub } from '../clubs/service.js';
import { assertDistrictActive } from '../districts/service.js';
import { canSignIn } from '../roles/service.js';
import { createApprovedClubs, grantClubAdminRole } from './approvedClubs.js';
import type { Appointment, ClubRegistration } from './schemas.js';

/** The club is approved at once when `user` could approve it. Otherwise it is an application. */
export function registerClub(
  dependencies: Dependencies,
  user: SessionUser,
  { adminContact, adminName, ...club }: ClubRegistration,
): Promise<ClubDetail> {
  if (!hasDistrictScope(user, club.districtId)) {
    assertAllowed(!adminContact && !adminName);
    return applyForClub(dependencies, user, club);
  }
  if (adminName && !adminContact) throw new RequestError('field_required', { field: 'adminContact' });
  if (adminContact) assertAdminCanSignIn(dependencies, adminContact);

  return runInTransaction(dependencies.pool, async (client) => {
    await assertNotCreated(client, 'clubs', club.id);
    await assertDistrictActive(client, club.districtId);
    const admin = adminContact ? { contact: adminContact, name: adminName } : null;
    const createdAt = dependencies.clock.getCurrentTime();
    await createApprovedClubs(client, [{ ...club, admin }], { actorId: user.id, createdAt });
    return getClub(client, club.id);
  });
}

/** A repeated request changes nothing. */
export function appointClubAdmin(
  dependencies: Dependencies,
  user: SessionUser,
  clubId: string,
  { adminContact, adminName }: Appointment,
): Promise<ClubDetail> {
  return runInTransaction(dependencies.pool, async (client) => {
    assertDistrictScope(user, (await getClub(client, clubId)).districtId);
    assertAdminCanSignIn(dependencies, adminContact);
    const action = { actorId: user.id, createdAt: dependencies.clock.getCurrentTime() };
    await grantClubAdminRole(client, clubId, { contact: adminContact, name: adminName }, action);
    return getClub(client, clubId);
  });
}

function assertAdminCanSignIn({ codeSender }: Dependencies, contact: string): void {
  if (!canSignIn(codeSender, contact)) throw new RequestError('sms_unavailable', { field: 'adminContact' });
}
