import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/core/components/PagedList';
import { useReceiptSharing } from '@/features/receipts';
import { ListGroup } from '@/shared/components/ListGroup';
import { Screen } from '@/shared/components/Screen';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { abbreviateLongWords } from '@/shared/formatting/text';

import { EntryCard } from '../components/EntryCard';
import { EntryHistoryRow } from '../components/EntryHistoryRow';
import { NoEntriesRow } from '../components/NoEntriesRow';
import { NoSkatersMessage } from '../components/NoSkatersMessage';
import { SkaterHeading } from '../components/SkaterHeading';
import { WithdrawalSheet } from '../components/WithdrawalSheet';
import { getSkaterName } from '../entryState';
import { useMyEntriesQuery } from '../hooks/useMyEntriesQuery';
import type { MyEntriesRow } from '../myEntriesRows';

export function MyEntriesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMyEntriesQuery();
  const receiptSharing = useReceiptSharing();
  const [withdrawalEntryId, setWithdrawalEntryId] = useState<string>();
  const withdrawalRow = query.data?.find(({ id }) => id === withdrawalEntryId);

  const renderRow = useCallback(
    (row: MyEntriesRow): ReactElement => {
      switch (row.type) {
        case 'upcoming':
          return (
            <EntryCard
              entry={row.entry}
              isReplaceable={row.isReplaceable}
              receiptSharing={receiptSharing}
              onWithdraw={() => setWithdrawalEntryId(row.id)}
            />
          );
        case 'empty':
          return (
            <NoEntriesRow
              message={t(row.hasPastEntries ? 'entries.noUpcomingEntries' : 'entries.noEntries')}
              skater={row.section.skater}
            />
          );
        case 'past':
          return (
            <ListGroup>
              <EntryHistoryRow entry={row.entry} detail={abbreviateLongWords(getSkaterName(row.entry))} />
            </ListGroup>
          );
      }
    },
    [receiptSharing, t],
  );

  return (
    <Screen title={t('entries.title')} hasBackButton={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="cards"
        placeholder="actionCards"
        getSectionKey={(row) => (row.type === 'past' ? row.type : row.section.skaterId)}
        renderSectionHeading={(row) =>
          row.type === 'past' ? (
            <SectionHeading title={t('entries.pastTitle')} />
          ) : (
            <SkaterHeading name={row.section.name} skater={row.section.skater} />
          )
        }
        renderItem={renderRow}
        emptyMessage={<NoSkatersMessage />}
      />
      {withdrawalRow?.type === 'upcoming' && (
        <WithdrawalSheet entry={withdrawalRow.entry} onClose={() => setWithdrawalEntryId(undefined)} />
      )}
    </Screen>
  );
}
