import { assertClubOrDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import { RequestError } from '../../http/RequestError.js';
import { getClub } from '../clubs/queries.js';
import type { Skater } from './schemas.js';

/** Throws unless `user` could add a member to the skater's club. Returns that club's ID. */
export async function assertMemberManager(
  database: Queryable,
  user: SessionUser,
  { clubId }: Pick<Skater, 'clubId'>,
): Promise<string> {
  if (!clubId) throw new RequestError('forbidden');
  assertClubOrDistrictScope(user, await getClub(database, clubId));
  return clubId;
}
