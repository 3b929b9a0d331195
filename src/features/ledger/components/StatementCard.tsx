import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/core/api/queryClient';
import { SpreadsheetSummary } from '@/core/components/SpreadsheetSummary';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Typography } from '@/shared/components/Typography';
import { formatCount } from '@/shared/formatting/numbers';

import type { TransferQueueState } from '../hooks/useTransferQueue';
import type { QueueRow } from '../transferRows';

const OUTCOMES = [
  { outcome: 'matched', color: 'success' },
  { outcome: 'amount_differs', color: 'warning' },
  { outcome: 'not_found', color: 'secondaryText' },
] as const;

type Props = { queue: TransferQueueState; rows: QueueRow[] };

/** Offers to match a statement, and then counts the waiting `rows` by outcome. */
export function StatementCard({ queue: { statement, upload }, rows }: Props): ReactElement {
  const { t } = useTranslation();
  const buttonProps = {
    requiresConnection: true,
    isLoading: upload.isPending,
    onPress: () => upload.mutate(),
  };
  const figures = OUTCOMES.map(({ outcome, color }) => ({
    color,
    label: t(`ledger.outcomes.${outcome}`),
    count: rows.filter(({ match }) => match?.outcome === outcome).length,
  }));

  return (
    <>
      {statement ? (
        <SpreadsheetSummary
          title={t('ledger.statement.title', {
            count: statement.creditCount,
            formattedCount: formatCount(statement.creditCount),
          })}
          action={<Button variant="link" isCompact label={t('ledger.statement.change')} {...buttonProps} />}
          figures={figures}
        />
      ) : (
        <Card>
          <Typography variant="small" color="secondaryText">
            {t('ledger.statement.introduction')}
          </Typography>
          <Button
            variant="secondary"
            icon={FileSpreadsheet}
            label={t('ledger.statement.choose')}
            {...buttonProps}
          />
        </Card>
      )}
      {upload.error && <InlineAlert message={getErrorMessage(upload.error)} />}
    </>
  );
}
