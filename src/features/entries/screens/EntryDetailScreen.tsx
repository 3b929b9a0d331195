import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryDetail } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { hasReceipt, useReceiptSharing } from '@/features/receipts';
import { IdentityChangeLabel, useOwnSkatersQuery } from '@/features/skaters';
import { ActionBar } from '@/shared/components/ActionBar';
import { IconButton } from '@/shared/components/IconButton';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { formatDeadline } from '@/shared/formatting/dates';

import { useEntryQuery, useOwnEntriesQuery } from '../api';
import { EnterAgainButton, NextSkaterButton, PayButton } from '../components/EntryButtons';
import { EntryNotices } from '../components/EntryNotices';
import { EntryProgress } from '../components/EntryProgress';
import { EntryTicket } from '../components/EntryTicket';
import { RelatedRecordsSection } from '../components/RelatedRecordsSection';
import { WithdrawalSheet } from '../components/WithdrawalSheet';
import { hasPass, isActiveEntry, isEntryReplaceable } from '../entryState';
import { useEntryActions } from '../hooks/useEntryActions';
import { useNextSkater } from '../hooks/useNextSkater';

export function EntryDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const entryQuery = useEntryQuery(entryId);
  const { shareReceipt, isReceiptBusy } = useReceiptSharing();
  const { data: loadedEntry } = entryQuery;

  return (
    <Screen
      title={t('entries.detail.title')}
      updatedAt={entryQuery.dataUpdatedAt}
      action={
        loadedEntry &&
        hasReceipt(loadedEntry) && (
          <IconButton
            icon={Download}
            label={t('receipts.download')}
            disabled={isReceiptBusy(loadedEntry)}
            onPress={() => shareReceipt(loadedEntry)}
          />
        )
      }
    >
      <QueryContent query={entryQuery} placeholder="summary">
        {(entry) => <EntryDetailContent entry={entry} onRefresh={entryQuery.refetch} />}
      </QueryContent>
    </Screen>
  );
}

type ContentProps = {
  entry: EntryDetail;
  onRefresh: () => Promise<unknown>;
};

function EntryDetailContent({ entry, onRefresh }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { data: ownSkaters = [] } = useOwnSkatersQuery();
  const { data: upcomingEntries } = useOwnEntriesQuery('upcoming');
  const nextSkater = useNextSkater(entry);
  const isReplaceable =
    upcomingEntries !== undefined && isEntryReplaceable(entry, ownSkaters, upcomingEntries);
  const { isOwner, canPay, canReportLate, canWithdraw, canEnterAgain } = useEntryActions(
    entry,
    isReplaceable,
  );
  const [isWithdrawalOpen, setIsWithdrawalOpen] = useState(false);
  const withdrawalHint = canWithdraw
    ? t('entries.withdrawal.openUntil', { deadline: formatDeadline(entry.event.regDeadline) })
    : t(`entries.withdrawal.${entry.checkedInAt ? 'checkedIn' : 'closed'}`);
  const primaryButton =
    ((canPay || canReportLate) && <PayButton entry={entry} />) ||
    (canEnterAgain && <EnterAgainButton entry={entry} />) ||
    (isOwner && isActiveEntry(entry) && nextSkater && (
      <NextSkaterButton eventId={entry.eventId} skater={nextSkater} />
    ));

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <EntryTicket entry={entry} />
        {isOwner && hasPass(entry) && (
          <Typography variant="small" color="secondaryText" align="center">
            {t('entries.pass.hint')}
          </Typography>
        )}
        {!isOwner && entry.hasIdentityChange && <IdentityChangeLabel />}
        <EntryNotices entry={entry} isOwner={isOwner} />
        <EntryProgress entry={entry} />
        <ListGroup>
          <ListRow
            icon={Trophy}
            title={t('entries.detail.event')}
            onPress={() => router.push(`/events/${entry.eventId}`)}
          />
          {isOwner && isActiveEntry(entry) && (
            <ListRow
              requiresConnection
              icon={Undo2}
              title={t('entries.withdrawal.rowTitle')}
              titleColor={canWithdraw ? 'danger' : 'secondaryText'}
              subtitle={withdrawalHint}
              hasChevron={false}
              onPress={canWithdraw ? () => setIsWithdrawalOpen(true) : undefined}
            />
          )}
        </ListGroup>
        {!isOwner && <RelatedRecordsSection entry={entry} />}
      </ScrollContent>
      {primaryButton && (
        <ActionBar>
          {primaryButton}
          {canReportLate && canEnterAgain && <EnterAgainButton entry={entry} isCompact />}
        </ActionBar>
      )}
      {isWithdrawalOpen && <WithdrawalSheet entry={entry} onClose={() => setIsWithdrawalOpen(false)} />}
    </>
  );
}
