import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/core/api/queryClient';
import type { Refund } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { formatCount, formatRupees } from '@/shared/formatting/numbers';
import { joinDetails } from '@/shared/formatting/text';
import { showToast } from '@/shared/state/toastStore';

import { RefundTotalCard } from './RefundTotalCard';
import { usePendingRefundsQuery } from '../api';
import { useBulkRefund } from '../hooks/useBulkRefund';

type Props = { search: string | undefined; onClose: () => void };

/** Sends every pending refund that matches `search` to its original payment method. */
export function BulkRefundSheet({ search, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const query = usePendingRefundsQuery(search);

  return (
    <BottomSheet
      title={search ? t('refunds.bulk.matchesTitle', { search }) : t('refunds.bulk.all')}
      onClose={onClose}
    >
      <QueryContent query={query} placeholder="cards">
        {(refunds) => <BulkRefundContent refunds={refunds} onClose={onClose} />}
      </QueryContent>
    </BottomSheet>
  );
}

function BulkRefundContent({ refunds, onClose }: { refunds: Refund[]; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutation, processedCount, refusedCount } = useBulkRefund(refunds, () => {
    onClose();
    showToast(refusedCount > 0 ? formatProgress(refunds.length) : t('refunds.bulk.done'));
  });
  const remainingRefunds = refunds.slice(processedCount);
  const remainingPaise = remainingRefunds.reduce((totalPaise, refund) => totalPaise + refund.amountPaise, 0);

  function formatProgress(attemptedCount: number): string {
    return joinDetails([
      t('refunds.bulk.progress', {
        sentCount: formatCount(attemptedCount - refusedCount),
        refundCount: formatCount(refunds.length),
      }),
      refusedCount > 0 && t('refunds.bulk.refusedCount', { formattedCount: formatCount(refusedCount) }),
    ]);
  }

  return (
    <>
      <ScrollContent>
        {mutation.error && <InlineAlert message={getErrorMessage(mutation.error)} />}
        {(mutation.data === 'unconfirmed' || mutation.data === 'refused') && (
          <InlineAlert message={t(`refunds.bulk.${mutation.data}`)} />
        )}
        {remainingRefunds.length > 0 && (
          <RefundTotalCard status="due" refundCount={remainingRefunds.length} totalPaise={remainingPaise} />
        )}
        <Typography color="secondaryText">{t('refunds.bulk.message')}</Typography>
      </ScrollContent>
      <ActionBar hint={mutation.isIdle ? undefined : formatProgress(processedCount)}>
        {!mutation.isIdle && (
          <ProportionBar
            segments={[
              { count: processedCount - refusedCount, color: 'accent' },
              { count: refusedCount, color: 'danger' },
              { count: remainingRefunds.length },
            ]}
          />
        )}
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(mutation.isIdle ? 'common.notNow' : 'common.close')}
            onPress={onClose}
          />
          {remainingRefunds.length > 0 && (
            <Button
              label={t('refunds.methods.provider.action', {
                amount: formatRupees(remainingPaise),
              })}
              requiresConnection
              isLoading={mutation.isPending}
              onPress={() => mutation.mutate()}
            />
          )}
        </ButtonRow>
      </ActionBar>
    </>
  );
}
