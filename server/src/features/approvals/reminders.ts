import { subHours } from 'date-fns';

import { assertClubScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { RequestError } from '../../http/RequestError.js';
import { getAssociationDate } from '../../time/calendar.js';
import { insertAuditRecords } from '../audit/records.js';
import { getClub } from '../clubs/queries.js';
import { getVisibleEvent } from '../events/reads.js';
import { insertNotifications } from '../notifications/outbox.js';
import { claimApproverReminders, claimMemberReminder } from './reminderQueries.js';
import { filterUnenteredMembers } from './roster.js';
import { listEntryCandidates } from './rosterQueries.js';
import type { ClubEventParams, ReminderResult } from './schemas.js';

// Approvers are notified when a request arrives, so a newer request causes no reminder.
const MIN_WAITING_HOURS = 12;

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
    const event = await getVisibleEvent(client, user, eventId);
    const members = filterUnenteredMembers(await listEntryCandidates(client, clubId, [eventId]), event, now);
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

/** Notifies the approvers of each club with waiting requests, at most once a calendar day. */
export function remindApprovers({ pool, clock }: Dependencies): Promise<void> {
  return runInTransaction(pool, async (client) => {
    const now = clock.getCurrentTime();
    const queues = await claimApproverReminders(
      client,
      getAssociationDate(now),
      subHours(now, MIN_WAITING_HOURS),
    );
    await insertNotifications(
      client,
      queues.map(({ clubId, clubName, membershipCount, entryCount }) => ({
        recipient: { approversOfClubId: clubId },
        type: entryCount > 0 ? 'entry_queue_reminder' : 'membership_queue_reminder',
        targetId: clubId,
        parameters: { clubName, requestCount: membershipCount + entryCount },
      })),
      now,
    );
  });
}
