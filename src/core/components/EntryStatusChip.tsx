import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/shared/components/StatusChip';
import type { ColorToken } from '@/shared/theme';

import type { EntryStatus } from '../api/types';
import { type EntryStatusFields, getEntryStatusKey } from '../formatting/entryStatus';

export const ENTRY_STATUS_APPEARANCES: Record<EntryStatus, { icon: LucideIcon; color: ColorToken }> = {
  pending_payment: { icon: Wallet, color: 'warning' },
  pending_club: { icon: Hourglass, color: 'accent' },
  confirmed: { icon: CircleCheck, color: 'success' },
  rejected: { icon: CircleX, color: 'danger' },
  withdrawn: { icon: Undo2, color: 'secondaryText' },
  cancelled: { icon: Ban, color: 'secondaryText' },
};

export function getEntryStatusAppearance(entry: EntryStatusFields): { icon: LucideIcon; color: ColorToken } {
  const statusKey = getEntryStatusKey(entry);
  if (statusKey === 'checking' || statusKey === 'verifying') return { icon: Hourglass, color: 'warning' };
  return ENTRY_STATUS_APPEARANCES[statusKey === 'not_received' ? 'rejected' : entry.status];
}

export function EntryStatusChip(entry: EntryStatusFields): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`common.entryStatus.${getEntryStatusKey(entry)}`)}
      {...getEntryStatusAppearance(entry)}
    />
  );
}
