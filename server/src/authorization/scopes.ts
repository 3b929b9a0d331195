import { RequestError } from '../http/RequestError.js';
import type { SessionUser } from './sessionUser.js';

export function assertAllowed(isAllowed: boolean): void {
  if (!isAllowed) throw new RequestError('forbidden');
}

export function isStaff(user: SessionUser): boolean {
  return user.isStateAdmin || user.officialDistrictIds.length > 0 || user.adminClubIds.length > 0;
}

export function hasClubScope(user: SessionUser, clubId: string): boolean {
  return user.isStateAdmin || user.adminClubIds.includes(clubId);
}

/** `districtId` is `null` for a state-level record, which only a state admin manages. */
export function hasDistrictScope(user: SessionUser, districtId: string | null): boolean {
  return user.isStateAdmin || (districtId !== null && user.officialDistrictIds.includes(districtId));
}

export function assertStateAdmin(user: SessionUser): void {
  assertAllowed(user.isStateAdmin);
}

/** Throws unless `user` can create events and circulars in at least one district. */
export function assertOrganizer(user: SessionUser): void {
  assertAllowed(user.isStateAdmin || user.officialDistrictIds.length > 0);
}

/** Throws unless `user` can decide the requests of at least one club. */
export function assertApprover(user: SessionUser): void {
  assertAllowed(user.isStateAdmin || user.adminClubIds.length > 0);
}

export function assertClubScope(user: SessionUser, clubId: string): void {
  assertAllowed(hasClubScope(user, clubId));
}

export function assertDistrictScope(user: SessionUser, districtId: string | null): void {
  assertAllowed(hasDistrictScope(user, districtId));
}

/** Throws unless `user` is an admin of `club`, an official of its district or a state admin. */
export function assertClubOrDistrictScope(user: SessionUser, club: { id: string; districtId: string }): void {
  assertAllowed(hasClubScope(user, club.id) || hasDistrictScope(user, club.districtId));
}

export function assertSkaterOwner(user: SessionUser, ownerUserId: string | null): void {
  assertAllowed(user.id === ownerUserId);
}
