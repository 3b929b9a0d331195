import { assertClubOrDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { assertNotCreated } from '../../database/idempotency.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { insertAuditRecords } from '../audit/queries.js';
import { getClub } from '../clubs/queries.js';
import { assertDistrictActive } from '../districts/service.js';
import { assertAgeInRange, assertGuardianConsent } from '../skaters/ageRules.js';
import { assertMemberManager } from '../skaters/memberScope.js';
import { lockSkater } from '../skaters/queries.js';
import { readSkater } from '../skaters/reads.js';
import type { SkaterDetail } from '../skaters/schemas.js';
import { insertUnclaimedMembers, listDuplicateStatuses, lockMemberCreation } from './memberQueries.js';
import { updateClaimContact } from './queries.js';
import type { ClaimContact, NewMember } from './schemas.js';

/** Adds one unclaimed member, by the rules of an imported row. */
export async function addMember(
  dependencies: Dependencies,
  user: SessionUser,
  clubId: string,
  newMember: NewMember,
): Promise<SkaterDetail> {
  await runInTransaction(dependencies.pool, async (client) => {
    const club = await getClub(client, clubId);
    assertClubOrDistrictScope(user, club);
    await lockMemberCreation(client);
    await assertNotCreated(client, 'skaters', newMember.id);
    if (club.status !== 'approved') throw new RequestError('club_not_approved');

    const createdAt = dependencies.clock.getCurrentTime();
    assertAgeInRange(newMember.dob, createdAt);
    assertGuardianConsent(newMember, createdAt);
    if (newMember.districtId) await assertDistrictActive(client, newMember.districtId);
    const member = { ...newMember, clubId, districtId: newMember.districtId ?? club.districtId };
    const [duplicateStatus] = await listDuplicateStatuses(client, [member]);
    if (duplicateStatus === 'same_club') throw new RequestError('member_exists', { field: 'fullName' });
    if (duplicateStatus === 'elsewhere')
      throw new RequestError('member_exists_elsewhere', { field: 'fullName' });

    await insertUnclaimedMembers(client, [member], { importId: null, createdAt });
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'membership_added',
      targetIds: [member.id],
      details: { clubId },
      createdAt,
    });
  });
  return readSkater(dependencies, user, newMember.id);
}

/** A repeated request changes nothing. */
export async function correctClaimContact(
  dependencies: Dependencies,
  user: SessionUser,
  skaterId: string,
  claimContact: ClaimContact,
): Promise<SkaterDetail> {
  await runInTransaction(dependencies.pool, async (client) => {
    const skater = await lockSkater(client, skaterId);
    const clubId = await assertMemberManager(client, user, skater);
    if (skater.ownerUserId) throw new RequestError('skater_already_claimed');
    if (!(await updateClaimContact(client, skaterId, claimContact))) return;

    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'membership_contact_corrected',
      targetIds: [skaterId],
      details: { clubId },
      createdAt: dependencies.clock.getCurrentTime(),
    });
  });
  return readSkater(dependencies, user, skaterId);
}
