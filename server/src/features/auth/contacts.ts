import type { PoolClient } from 'pg';

import { assertAllowed } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { type ContactType, getContactType } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import { getUser, lockActiveUser, updateContacts } from '../users/queries.js';
import type { User } from '../users/schemas.js';
import type { Requester } from './codeLimits.js';
import type { CodeVerification } from './schemas.js';
import { consumeCode } from './service.js';
import { deleteOtherSessions, hasSession } from './sessionQueries.js';

/**
 * Replaces a contact of the same type. The code is checked first, so that only the contact's holder learns whether
 * another account uses it.
 */
export async function addContact(
  dependencies: Dependencies,
  user: SessionUser,
  verification: CodeVerification & Requester,
): Promise<User> {
  const { contact } = verification;
  const contactType = getContactType(contact);
  const storedUser = await getUser(dependencies.pool, user.id);
  if (storedUser[contactType] === contact) return storedUser;
  await consumeCode(dependencies, verification);

  return runInTransaction(dependencies.pool, async (client) => {
    const account = await lockOwnAccount(client, user);
    await updateContacts(client, user.id, { ...account, [contactType]: contact });
    if (account[contactType]) await deleteOtherSessions(client, user);
    return getUser(client, user.id);
  });
}

/** A repeated request changes nothing. */
export function removeContact(
  { pool, codeSender }: Dependencies,
  user: SessionUser,
  contactType: ContactType,
): Promise<User> {
  return runInTransaction(pool, async (client) => {
    const account = await lockOwnAccount(client, user);
    if (!account[contactType]) return account;
    const contacts = { ...account, [contactType]: null };
    if (!hasSignInContact(contacts, codeSender)) throw new RequestError('last_contact');

    await updateContacts(client, user.id, contacts);
    await deleteOtherSessions(client, user);
    return getUser(client, user.id);
  });
}

export function hasSignInContact(
  { phone, email }: Pick<User, ContactType>,
  { isSmsEnabled }: Dependencies['codeSender'],
): boolean {
  return email !== null || (phone !== null && isSmsEnabled);
}

/** The session can have ended while its request waited for the lock, and must then not undo what ended it. */
async function lockOwnAccount(client: PoolClient, user: SessionUser): Promise<User> {
  await lockActiveUser(client, user.id);
  assertAllowed(await hasSession(client, user.sessionId));
  return getUser(client, user.id);
}
