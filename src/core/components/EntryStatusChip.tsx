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

import type { Entry, EntryStatus } from '../api/types';

export const ENTRY_STATUS_APPEARANCES: Record<EntryStatus, { icon: LucideIcon; color: ColorToken }> = {
  pending_payment: { icon: Wallet, color: 'warning' },
  pending_club: { icon: Hourglass, color: 'accent' },
  confirmed: { icon: CircleCheck, color: 'success' },
  rejected: { icon: CircleX, color: 'danger' },
  withdrawn: { icon: Undo2, color: 'secondaryText' },
  cancelled: { icon: Ban, color: 'secondaryText' },
};

type Props = { status: EntryStatus; statusCause?: Entry['statusCause'] };

export function EntryStatusChip({ status, statusCause }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`common.entryStatus.${statusCause ?? status}`)}
      {...ENTRY_STATUS_APPEARANCES[status]}
    />
  );
}
