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

/** Passes the users who can create events and circulars somewhere. */
export function assertOrganizer(user: SessionUser): void {
  assertAllowed(user.isStateAdmin || user.officialDistrictIds.length > 0);
}

/** Passes the users who can decide the requests of some club. */
export function assertApprover(user: SessionUser): void {
  assertAllowed(user.isStateAdmin || user.adminClubIds.length > 0);
}

export function assertClubScope(user: SessionUser, clubId: string): void {
  assertAllowed(hasClubScope(user, clubId));
}

export function assertDistrictScope(user: SessionUser, districtId: string | null): void {
  assertAllowed(hasDistrictScope(user, districtId));
}

/** Passes the club's admins and the officials above it. */
export function assertClubOrDistrictScope(user: SessionUser, club: { id: string; districtId: string }): void {
  assertAllowed(hasClubScope(user, club.id) || hasDistrictScope(user, club.districtId));
}

export function assertSkaterOwner(user: SessionUser, ownerUserId: string): void {
  assertAllowed(user.id === ownerUserId);
}
