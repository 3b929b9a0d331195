import type { Role } from '@/core/api/types';

export const SELF_SERVICE_ROLES = ['parent', 'skater'] as const;

export type SelfServiceRole = (typeof SELF_SERVICE_ROLES)[number];

export function isSelfServiceRole(role: Role): role is SelfServiceRole {
  return SELF_SERVICE_ROLES.some((selfServiceRole) => selfServiceRole === role);
}
