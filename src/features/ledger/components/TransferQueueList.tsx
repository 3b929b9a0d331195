import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/core/components/PagedList';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { SelectionHeading } from '@/core/selection/SelectionHeading';
import { useSelectionPruning } from '@/core/selection/useSelectionPruning';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { SectionHeading } from '@/shared/components/SectionHeading';

import { NotReceivedRow } from './NotReceivedRow';
import { StatementCard } from './StatementCard';
import { TransferDecisionBar } from './TransferDecisionBar';
import { TransferRow } from './TransferRow';
import { TransferSheet } from './TransferSheet';
import { listReportedTransfers, useAllReportedTransfersQuery, useTransfersQuery } from '../api';
import type { TransferQueueState } from '../hooks/useTransferQueue';
import { buildQueueRows, formatTransferTitle, isMatched, type QueueRow } from '../transferRows';

type Props = { queue: TransferQueueState; search: string | undefined; transferCount: number | undefined };

export function TransferQueueList({ queue, search, transferCount }: Props): ReactElement {
  const { t } = useTranslation();
  const { eventId, selectionStore, statement } = queue;
  const hasStatement = statement !== undefined;
  const pagedQuery = useTransfersQuery({ eventId, status: 'reported', search });
  const allQuery = useAllReportedTransfersQuery(eventId, { enabled: hasStatement });
  const source = hasStatement && !search ? { ...pagedQuery, ...allQuery, hasNextPage: false } : pagedQuery;
  const rows = useMemo(() => source.data && buildQueueRows(source.data, statement), [source.data, statement]);
  const [openRow, setOpenRow] = useState<QueueRow>();
  const closeSheet = (): void => setOpenRow(undefined);

  const listRows = async (rowSearch?: string): Promise<QueueRow[]> =>
    buildQueueRows(await listReportedTransfers(eventId, rowSearch), statement);
  useSelectionPruning(selectionStore, { data: rows, dataUpdatedAt: source.dataUpdatedAt }, listRows);

  const renderRow = useCallback(
    (row: QueueRow) => (
      <TransferRow
        row={row}
        hasStatement={hasStatement}
        selectionStore={selectionStore}
        onOpenDetails={() => setOpenRow(row)}
      />
    ),
    [hasStatement, selectionStore],
  );

  const renderHeading = (firstRow: QueueRow): ReactElement => {
    if (hasStatement && !isMatched(firstRow))
      return <SectionHeading title={t('ledger.sections.unmatched')} />;
    const isInSection = (row: QueueRow): boolean => !hasStatement || isMatched(row);
    return (
      <SelectionHeading
        title={t(hasStatement ? 'ledger.outcomes.matched' : 'ledger.sections.reported')}
        rowCount={
          source.hasNextPage ? (search ? undefined : transferCount) : rows?.filter(isInSection).length
        }
        hasSearch={Boolean(search)}
        selectionStore={selectionStore}
        isInSection={isInSection}
        listRows={async () =>
          (rows && !source.hasNextPage ? rows : await listRows(search)).filter(isInSection)
        }
      />
    );
  };

  return (
    <>
      <PagedList
        query={{ ...source, data: rows }}
        layout="rows"
        search={search}
        header={!search && rows && rows.length > 0 && <StatementCard queue={queue} rows={rows} />}
        getSectionKey={(row) => String(isMatched(row))}
        renderSectionHeading={renderHeading}
        renderItem={renderRow}
        emptyMessage={
          <EmptyListMessage
            icon={CircleCheck}
            color="success"
            title={t('ledger.empty.title')}
            message={t('ledger.empty.message')}
          />
        }
        footer={!search && !source.hasNextPage && <NotReceivedRow eventId={eventId} />}
      />
      <TransferDecisionBar queue={queue} hasRows={Boolean(rows?.length)} />
      {openRow && (
        <RecordSheet
          record={findCurrentRow(rows, openRow)}
          notice={{ title: formatTransferTitle(openRow.transfer), message: t('ledger.noLongerWaiting') }}
          onClose={closeSheet}
        >
          {(row) => <TransferSheet queue={queue} row={row} onClose={closeSheet} />}
        </RecordSheet>
      )}
    </>
  );
}
