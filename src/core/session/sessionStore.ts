import { create } from 'zustand';

import type { Role, User } from '../api/types';

/**
 * `token` and `user` are both set or both `null`. Setting them to `null` signs the phone out. `hasExpired` is set
 * when the server, not the user, ended the last session.
 */
type SessionState = { token: string | null; user: User | null; hasExpired: boolean };

export const useSessionStore = create<SessionState>(() => ({ token: null, user: null, hasExpired: false }));

export function hasAnyRole(user: User | null, roles: Role[]): boolean {
  return user !== null && user.roles.some((role) => roles.includes(role));
}

export function isStaff(user: User | null): boolean {
  return hasAnyRole(user, ['club_admin', 'district_official', 'state_admin']);
}

/** `districtId` is `null` for the whole state, which only a state admin manages. */
export function hasDistrictScope(user: User | null, districtId: string | null): boolean {
  return (user?.roleGrants ?? []).some(
    (grant) =>
      grant.role === 'state_admin' || (grant.role === 'district_official' && grant.districtId === districtId),
  );
}

/** Stores the user that a response returned, unless the session has ended since. */
export function updateCurrentUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}
