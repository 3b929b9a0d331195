import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { replaceSelfServiceRoles } from '../roles/queries.js';
import { getUser, lockActiveUser, updateUser } from './queries.js';
import type { AccountChanges, User } from './schemas.js';

export function updateAccount(
  { pool }: Dependencies,
  user: SessionUser,
  changes: AccountChanges,
): Promise<User> {
  return runInTransaction(pool, async (client) => {
    await lockActiveUser(client, user.id);
    await updateUser(client, user.id, changes);
    if (changes.roles) await replaceSelfServiceRoles(client, user.id, changes.roles);
    return getUser(client, user.id);
  });
}
