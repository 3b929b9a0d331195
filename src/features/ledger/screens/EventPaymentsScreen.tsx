import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExportButton } from '@/core/components/ExportButton';
import { useEventQuery } from '@/features/events';
import {
  RefundList,
  type RefundListStatus,
  RefundStatusChips,
  useRefundTotalQuery,
} from '@/features/refunds';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { Typography } from '@/shared/components/Typography';
import { useSearchText } from '@/shared/hooks/useSearchText';
import { MAX_FIXED_FONT_SCALE, spacingScale } from '@/shared/theme';

import { shareEventPaymentsCsv, useTransferCountQuery } from '../api';
import { ReceivedPaymentList } from '../components/ReceivedPaymentList';
import { TransferQueueList } from '../components/TransferQueueList';
import { useTransferQueue } from '../hooks/useTransferQueue';

const TABS = ['verify', 'received', 'refunds'] as const;

export function EventPaymentsScreen(): ReactElement {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  // The key discards the statement and the selection when a notification opens another event on this screen.
  return <EventPayments key={eventId} eventId={eventId} />;
}

function EventPayments({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { tab: tabParameter } = useLocalSearchParams<{ tab?: string }>();
  const { data: event } = useEventQuery(eventId);
  const { data: transferCount, dataUpdatedAt } = useTransferCountQuery(eventId, 'reported');
  const { data: refundTotal } = useRefundTotalQuery({ eventId, status: 'due' });
  const queue = useTransferQueue(eventId);
  const [search, setSearchText] = useSearchText();
  const [refundStatus, setRefundStatus] = useState<RefundListStatus>('due');
  const tab = TABS.find((value) => value === tabParameter) ?? 'verify';
  const hasTransferTab = tab === 'verify' || Boolean(event?.payee) || Boolean(transferCount);
  const counts = { verify: transferCount, received: undefined, refunds: refundTotal?.refundCount };

  return (
    <Screen
      title={t('ledger.title')}
      updatedAt={dataUpdatedAt}
      action={
        event && <ExportButton label={t('ledger.export')} shareFile={() => shareEventPaymentsCsv(event)} />
      }
    >
      {event && (
        <Typography
          variant="small"
          color="secondaryText"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.eventTitle}
        >
          {event.title}
        </Typography>
      )}
      <SegmentedTabs
        tabs={TABS.filter((value) => value !== 'verify' || hasTransferTab).map((value) => ({
          value,
          label: t(`ledger.tabs.${value}`),
          count: counts[value],
        }))}
        value={tab}
        onChange={(newTab) => router.setParams({ tab: newTab })}
      />
      <SearchField placeholder={t('ledger.searchPlaceholder')} onChangeText={setSearchText} />
      {tab === 'verify' && <TransferQueueList queue={queue} search={search} transferCount={transferCount} />}
      {tab === 'received' && <ReceivedPaymentList eventId={eventId} search={search} />}
      {tab === 'refunds' && (
        <>
          <RefundStatusChips value={refundStatus} onChange={setRefundStatus} />
          <RefundList eventId={eventId} status={refundStatus} search={search} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  eventTitle: {
    marginTop: -spacingScale.sm,
    marginBottom: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
  },
});
