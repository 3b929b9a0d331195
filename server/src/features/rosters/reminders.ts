import { assertClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { insertAuditRecords } from '../audit/queries.js';
import { getClub } from '../clubs/queries.js';
import { readVisibleEvent } from '../events/reads.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { claimMemberReminder, listEntryCandidates } from './queries.js';
import { filterUnenteredMembers, isRemindable } from './reads.js';
import type { ClubEventParams, ReminderResult } from './schemas.js';

/** Notifies the owners of the members who can enter the event and have not, at most once a calendar day. */
export function remindMembers(
  { pool, clock }: Dependencies,
  user: SessionUser,
  { clubId, eventId }: ClubEventParams,
): Promise<ReminderResult> {
  assertClubScope(user, clubId);
  return runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    const club = await getClub(client, clubId);
    const event = await readVisibleEvent(client, user, eventId);
    const candidates = await listEntryCandidates(client, clubId, [eventId]);
    const members = filterUnenteredMembers(candidates, event, now).filter(isRemindable);
    if (members.length === 0) throw new RequestError('no_members_to_remind');

    const isClaimed = await claimMemberReminder(client, { clubId, eventId }, getAssociationDate(now));
    if (!isClaimed) throw new RequestError('already_reminded');

    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'club_members_reminded',
      targetIds: [clubId],
      details: { eventId },
      createdAt: now,
    });
    await insertNotifications(
      client,
      members.map((member) => ({
        recipient: { userId: member.ownerUserId },
        type: 'member_reminder',
        targetId: eventId,
        skaterId: member.id,
        parameters: { clubName: club.name, eventTitle: event.title },
      })),
      now,
    );
    return { remindedCount: members.length };
  });
}
