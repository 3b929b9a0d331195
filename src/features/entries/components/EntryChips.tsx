import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { ChipRow, StatusChip } from '@/shared/components/StatusChip';

type Props = { entry: Entry; children?: ReactNode };

/** The entry's status and, when it has a refund, that refund's status. */
export function EntryChips({ entry, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { refundStatus } = entry;
  return (
    <ChipRow>
      <EntryStatusChip {...entry} />
      {refundStatus && (
        <StatusChip
          icon={IndianRupee}
          color={refundStatus === 'due' ? 'warning' : 'success'}
          label={t(`entries.refundStatus.${refundStatus}`)}
        />
      )}
      {children}
    </ChipRow>
  );
}
