import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatementMatch } from '@/core/api/types';
import { StatusChip } from '@/shared/components/StatusChip';
import { formatRupees } from '@/shared/formatting/numbers';

export function MatchChip({ match }: { match: StatementMatch | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!match) return <StatusChip label={t('ledger.outcomes.unchecked')} />;
  if (match.bankAmountPaise === null) return <StatusChip label={t('ledger.outcomes.not_found')} />;
  if (match.outcome === 'matched')
    return <StatusChip icon={Check} color="success" label={t('ledger.inBank')} />;
  return (
    <StatusChip
      color="warning"
      label={t('ledger.bankAmount', { amount: formatRupees(match.bankAmountPaise) })}
    />
  );
}
