import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { RequestError } from '../../http/RequestError.js';
import { getUser, lockActiveUser, updateMutedTopic, updateSessionLanguage, updateUser } from './queries.js';
import { insertRoleGrant, replaceSelfServiceRoles } from './roleQueries.js';
import type { AccountChanges, User, UserListQuery } from './schemas.js';
import { listUsers } from './searchQueries.js';

export function readAccount({ pool }: Dependencies, user: SessionUser): Promise<User> {
  return getUser(pool, user.id);
}

export function updateAccount(
  { pool, codeSender }: Dependencies,
  user: SessionUser,
  changes: AccountChanges,
): Promise<User> {
  if (changes.unverifiedPhone && codeSender.isSmsEnabled)
    throw new RequestError('phone_verification_required', { field: 'unverifiedPhone' });
  return runInTransaction(pool, async (client) => {
    await lockActiveUser(client, user.id);
    await updateUser(client, user.id, changes);
    if (changes.language) await updateSessionLanguage(client, user.sessionId, changes.language);
    if (changes.topicChange) await updateMutedTopic(client, user.id, changes.topicChange);
    if (changes.roles) await replaceSelfServiceRoles(client, user.id, changes.roles);
    if (changes.addedRole) await insertRoleGrant(client, user.id, { role: changes.addedRole });
    return getUser(client, user.id);
  });
}

export function readUsers(
  { pool }: Dependencies,
  user: SessionUser,
  query: UserListQuery,
): Promise<Page<User>> {
  assertStateAdmin(user);
  return listUsers(pool, query);
}

export function readUser({ pool }: Dependencies, user: SessionUser, userId: string): Promise<User> {
  assertStateAdmin(user);
  return getUser(pool, userId);
}
