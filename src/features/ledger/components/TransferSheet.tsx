import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import Contact from 'lucide-react-native/icons/contact';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, INLINE_ERROR } from '@/core/api/queryClient';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { Card } from '@/shared/components/Card';
import { IconText } from '@/shared/components/IconText';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { ChipRow } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';
import { formatDateTime } from '@/shared/formatting/dates';
import { formatRupees } from '@/shared/formatting/numbers';
import { formatContact, formatUpiReference, joinDetails } from '@/shared/formatting/text';

import { MatchChip } from './MatchChip';
import { NotReceivedForm } from './NotReceivedForm';
import type { TransferQueueState } from '../hooks/useTransferQueue';
import type { QueueRow } from '../transferRows';

type Props = { queue: TransferQueueState; row: QueueRow; onClose: () => void };

/** Shows one transfer and decides it. The form for "not received" replaces the details within the open sheet. */
export function TransferSheet({ queue, row, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { amountPaise, reference, createdAt, entries, payerName, payerContact } = row.transfer;
  const [isRejecting, setIsRejecting] = useState(false);
  const approval = useMutation({
    mutationFn: () => queue.decideRows([row], { decision: 'approve' }),
    meta: INLINE_ERROR,
    onSuccess: onClose,
  });

  if (isRejecting) {
    return (
      <BottomSheet title={t('ledger.notReceived.action')} onClose={onClose}>
        <NotReceivedForm queue={queue} rows={[row]} onClose={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={t('ledger.transferTitle', { amount: formatRupees(amountPaise) })} onClose={onClose}>
      <ScrollContent>
        <Card>
          <Typography variant="heading" selectable>
            {formatUpiReference(reference)}
          </Typography>
          <IconText icon={Clock} text={t('ledger.reportedAt', { time: formatDateTime(createdAt) })} />
          <IconText icon={UserRound} text={payerName ?? t('refunds.accountDeleted')} />
          {payerContact && <IconText icon={Contact} text={formatContact(payerContact)} />}
          {queue.statement && (
            <ChipRow>
              <MatchChip match={row.match} />
            </ChipRow>
          )}
        </Card>
        <ListGroup>
          {entries.map(({ id, skaterName, status, feePaise }) => (
            <ListRow
              key={id}
              title={skaterName ?? t('common.removedSkater')}
              subtitle={
                status === 'pending_payment'
                  ? null
                  : joinDetails([t(`common.entryStatus.${status}`), t('ledger.needsRefund')])
              }
              trailing={<Typography weight="bold">{formatRupees(feePaise)}</Typography>}
            />
          ))}
        </ListGroup>
      </ScrollContent>
      <ActionBar>
        {approval.error && <InlineAlert message={getErrorMessage(approval.error)} />}
        <ButtonRow>
          <Button
            variant="danger"
            label={t('ledger.notReceived.action')}
            requiresConnection
            disabled={approval.isPending}
            onPress={() => setIsRejecting(true)}
          />
          <Button
            label={t('ledger.markReceived')}
            requiresConnection
            isLoading={approval.isPending}
            onPress={() => approval.mutate()}
          />
        </ButtonRow>
      </ActionBar>
    </BottomSheet>
  );
}
