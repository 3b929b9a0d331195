import { assertStateAdmin } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Dependencies } from '../../dependencies.js';
import type { Page } from '../../http/pagination.js';
import { getUser } from '../account/queries.js';
import type { User } from '../account/schemas.js';
import { listUsers } from './queries.js';
import type { UserListQuery } from './schemas.js';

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
