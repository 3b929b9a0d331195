import type { RoleGrant } from '@/core/api/types';
import { formatDistrictName } from '@/shared/formatting/text';

export const STAFF_ROLES = ['club_admin', 'district_official', 'state_admin'] as const;

export type StaffRoleName = (typeof STAFF_ROLES)[number];

export function isStaffRoleName(role: string | undefined): role is StaffRoleName {
  return STAFF_ROLES.some((staffRole) => staffRole === role);
}

export function isStaffGrant(grant: RoleGrant): boolean {
  return isStaffRoleName(grant.role);
}

/** Returns the name of the grant's club or district, or `null` for a role without a scope. */
export function formatGrantScope({ clubName, districtName, districtKannadaName }: RoleGrant): string | null {
  return districtName ? formatDistrictName(districtName, districtKannadaName) : clubName;
}
