import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type { NotificationTargetType, User } from '@/core/api/types';
import { hasAnyRole, isStaff } from '@/core/session/sessionStore';

type NotificationTarget = {
  icon: LucideIcon;
  buildPath: (targetId: string) => string;
  /** The guard of the route's group, if it needs a role. */
  isAllowed?: (user: User | null) => boolean;
};

const NOTIFICATION_TARGETS: Record<NotificationTargetType, NotificationTarget> = {
  entry: { icon: Ticket, buildPath: (entryId) => `/entries/${entryId}` },
  skater: { icon: Users, buildPath: (skaterId) => `/skaters/${skaterId}` },
  event: { icon: Trophy, buildPath: (eventId) => `/events/${eventId}` },
  event_payments: {
    icon: Wallet,
    buildPath: (eventId) => `/events/${eventId}/payments`,
    isAllowed: (user) => hasAnyRole(user, ['district_official', 'state_admin']),
  },
  circular: { icon: ScrollText, buildPath: (circularId) => `/circulars/${circularId}` },
  club: { icon: Building2, buildPath: (clubId) => `/clubs/${clubId}` },
  club_memberships: {
    icon: UserPlus,
    buildPath: (clubId) => `/clubs/${clubId}/console?tab=memberships`,
    isAllowed: isStaff,
  },
  club_entries: {
    icon: ClipboardCheck,
    buildPath: (clubId) => `/clubs/${clubId}/console?tab=entries`,
    isAllowed: isStaff,
  },
  club_application: {
    icon: Building2,
    buildPath: (clubId) => `/manage-clubs/${clubId}`,
    isAllowed: (user) => hasAnyRole(user, ['district_official', 'state_admin']),
  },
  account: { icon: UserRound, buildPath: () => '/profile' },
  user: { icon: ShieldCheck, buildPath: () => '/manage', isAllowed: isStaff },
};

/** Returns `undefined` for a target type that a newer server added. */
export function getNotificationTarget(targetType: NotificationTargetType): NotificationTarget | undefined {
  return NOTIFICATION_TARGETS[targetType];
}
