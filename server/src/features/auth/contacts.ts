import type { SessionUser } from '../../authorization/sessionUser.js';
import { runInTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { isEmail } from '../../http/contactFields.js';
import { RequestError } from '../../http/RequestError.js';
import { getUser, lockActiveUser, updateMissingContact } from '../users/queries.js';
import type { User } from '../users/schemas.js';
import type { Requester } from './codeLimits.js';
import type { CodeVerification } from './schemas.js';
import { consumeCode } from './service.js';

/** The code is checked first, so that only the contact's holder learns whether another account uses it. */
export async function addContact(
  dependencies: Dependencies,
  user: SessionUser,
  verification: CodeVerification & Requester,
): Promise<User> {
  const { contact } = verification;
  const storedUser = await getUser(dependencies.pool, user.id);
  if (storedUser.phone === contact || storedUser.email === contact) return storedUser;
  await consumeCode(dependencies, verification);

  return runInTransaction(dependencies.pool, async (client) => {
    await lockActiveUser(client, user.id);
    if (!(await updateMissingContact(client, user.id, contact))) {
      throw new RequestError(isEmail(contact) ? 'email_already_added' : 'phone_already_added', {
        field: 'contact',
      });
    }
    return getUser(client, user.id);
  });
}
