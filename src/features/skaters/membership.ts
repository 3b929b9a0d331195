import type { Skater } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';

export type SkaterWithMembership = Skater & {
  clubId: string;
  clubName: string;
  membershipStatus: 'pending' | 'approved';
};

/** True for a member, and for a skater whose request is pending. */
export function hasActiveMembership(skater: Skater): skater is SkaterWithMembership {
  return skater.membershipStatus === 'pending' || skater.membershipStatus === 'approved';
}

/** The consequence of leaving or changing the club. */
export function describeMembershipEnd({
  fullName,
  clubName,
  membershipStatus,
}: SkaterWithMembership): string {
  return i18n.t(`skaters.membership.change.${membershipStatus}`, { name: fullName, clubName });
}
