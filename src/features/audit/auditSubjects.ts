import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapIcon from 'lucide-react-native/icons/map';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { AuditSubject } from '@/core/api/types';

/** `getPath` returns the screen of a record's target, or of a refund's entry. */
export const AUDIT_SUBJECTS: Record<
  AuditSubject,
  { icon: LucideIcon; getPath: (targetId: string) => string }
> = {
  role: { icon: ShieldCheck, getPath: (userId) => `/people/${userId}` },
  user: { icon: KeyRound, getPath: (userId) => `/people/${userId}` },
  district: { icon: MapIcon, getPath: (districtId) => `/districts/${districtId}/edit` },
  club: { icon: Building2, getPath: (clubId) => `/manage-clubs/${clubId}` },
  membership: { icon: UserPlus, getPath: (skaterId) => `/skaters/${skaterId}` },
  skater: { icon: IdCard, getPath: (skaterId) => `/skaters/${skaterId}` },
  event: { icon: Trophy, getPath: (eventId) => `/manage-events/${eventId}` },
  entry: { icon: Ticket, getPath: (entryId) => `/entries/${entryId}` },
  refund: { icon: Undo2, getPath: (entryId) => `/entries/${entryId}` },
  circular: { icon: Megaphone, getPath: (circularId) => `/circulars/${circularId}` },
};
