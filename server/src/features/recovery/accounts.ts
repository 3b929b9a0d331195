import type { PoolClient } from 'pg';

import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { type ContactType, getContactType } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import { eraseAccount } from '../accountDeletion/service.js';
import { insertAuditRecords } from '../audit/queries.js';
import { hasSignInContact } from '../auth/contacts.js';
import { deleteUserSessions } from '../auth/sessionQueries.js';
import { insertNotifications } from '../notifications/outboxQueries.js';
import { listSkatersByOwner } from '../skaters/queries.js';
import { findUserByContact, getUser, lockActiveUsers, updateContacts } from '../users/queries.js';
import { selfServiceRoleSchema, type User } from '../users/schemas.js';
import type { Recovery } from './schemas.js';

/** Replaces the user's only contact or, of two, that of the new one's type. A repeated request changes nothing. */
export function recoverAccount(
  { pool, clock, codeSender }: Dependencies,
  user: SessionUser,
  userId: string,
  { contact, reason }: Recovery,
): Promise<User> {
  assertStateAdmin(user);
  const contactType = getContactType(contact);

  return runInTransaction(pool, async (client) => {
    const holder = await findUserByContact(client, contact);
    await lockActiveUsers(client, holder ? [userId, holder.id] : [userId]);
    const account = await getUser(client, userId);
    if (account[contactType] === contact) return account;

    const keptContacts = account.phone && account.email ? account : { phone: null, email: null };
    const contacts = { ...keptContacts, [contactType]: contact };
    if (!hasSignInContact(contacts, codeSender))
      throw new RequestError('sms_unavailable', { field: 'contact' });

    const now = clock.getCurrentTime();
    const holderAccount = holder && (await getUser(client, holder.id));
    if (holderAccount?.[contactType] === contact)
      await releaseContact(client, holderAccount, contactType, now);
    await updateContacts(client, userId, contacts);
    await deleteUserSessions(client, userId);
    await insertNotifications(
      client,
      [{ recipient: { userId }, type: 'account_recovered', targetId: userId, parameters: { reason } }],
      now,
    );
    await insertAuditRecords(client, {
      actorId: user.id,
      action: 'user_recovered',
      reason,
      targetIds: [userId],
      createdAt: now,
    });
    return getUser(client, userId);
  });
}

/** A family that signed in with its new contact has an empty account there, which is deleted unless it has another. */
async function releaseContact(
  client: PoolClient,
  holder: User,
  contactType: ContactType,
  now: Date,
): Promise<void> {
  const hasStaffRole = holder.roles.some((role) => !selfServiceRoleSchema.safeParse(role).success);
  if (hasStaffRole || (await listSkatersByOwner(client, holder.id)).length > 0) {
    throw new RequestError('recovery_contact_in_use', { field: 'contact' });
  }
  if (!holder.phone || !holder.email) return eraseAccount(client, holder, now);
  await updateContacts(client, holder.id, { ...holder, [contactType]: null });
  await deleteUserSessions(client, holder.id);
}
