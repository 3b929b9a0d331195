import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/core/api/queryClient';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { FigureRow } from '@/shared/components/FigureRow';
import { IconText } from '@/shared/components/IconText';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { Typography } from '@/shared/components/Typography';
import { formatCount } from '@/shared/formatting/numbers';
import { spacingScale } from '@/shared/theme';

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
        <Card style={styles.resultCard}>
          <View style={styles.heading}>
            <View style={styles.title}>
              <IconText
                icon={FileSpreadsheet}
                text={t('ledger.statement.title', {
                  count: statement.creditCount,
                  formattedCount: formatCount(statement.creditCount),
                })}
              />
            </View>
            <Button variant="link" isCompact label={t('ledger.statement.change')} {...buttonProps} />
          </View>
          <FigureRow figures={figures} />
          <ProportionBar segments={figures} />
        </Card>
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

const styles = StyleSheet.create({
  resultCard: { paddingTop: spacingScale.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    marginBottom: -spacingScale.sm,
  },
  title: { flex: 1 },
});
