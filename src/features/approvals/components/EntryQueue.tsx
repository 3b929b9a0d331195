import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PendingEntry } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { i18n } from '@/core/i18n/i18n';
import { SelectionHeading } from '@/core/selection/SelectionHeading';
import { useSelectionPruning } from '@/core/selection/useSelectionPruning';
import { ClubEntryListsRow, formatCategorySummary } from '@/features/entryList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { StatusChip } from '@/shared/components/StatusChip';
import { joinDetails } from '@/shared/formatting/text';
import { spacingScale } from '@/shared/theme';

import { ClubRemindersRow } from './ClubRemindersRow';
import { DecisionBar } from './DecisionBar';
import { EntryDetails } from './EntryDetails';
import { ReminderRow } from './ReminderRow';
import { RequestRow } from './RequestRow';
import { RequestSheet } from './RequestSheet';
import { type ClubListFilters, listPendingEntries, useEntryQueueQuery, useOpenEventsQuery } from '../api';
import { useDecisionQueue } from '../hooks/useDecisionQueue';
import type { QueuedRequest, RequestSelection } from '../queuedRequest';

type Props = ClubListFilters & { selectionStore: RequestSelection };

function convertToRequest({ id, skaterName, eventId }: PendingEntry): QueuedRequest {
  return { id, skaterName: skaterName ?? i18n.t('common.removedSkater'), sectionId: eventId };
}

export function EntryQueue({ clubId, search, selectionStore }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useEntryQueueQuery({ clubId, search });
  const { data: openEvents } = useOpenEventsQuery(clubId);
  const queue = useDecisionQueue('entries', selectionStore);
  useSelectionPruning(selectionStore, query, () => listPendingEntries({ clubId, search: undefined }));
  const [openEntry, setOpenEntry] = useState<PendingEntry>();
  const closeSheet = (): void => setOpenEntry(undefined);

  const listRequests = async (eventId: string): Promise<QueuedRequest[]> => {
    const entries = await listPendingEntries({ clubId, search }, eventId);
    return entries.map(convertToRequest);
  };

  const renderEntry = useCallback(
    (entry: PendingEntry) => (
      <RequestRow
        request={convertToRequest(entry)}
        selectionStore={selectionStore}
        subtitle={joinDetails([
          entry.age !== null && t('common.age', { age: entry.age }),
          formatCategorySummary(entry.categories),
        ])}
        thumbnailUrl={entry.thumbnailUrl}
        hasDuplicate={entry.hasDuplicate}
        hasIdentityChange={entry.hasIdentityChange}
        trailing={entry.isPaid && <StatusChip color="success" label={t('approvals.entries.paid')} />}
        onOpenDetails={() => setOpenEntry(entry)}
      />
    ),
    [selectionStore, t],
  );

  const renderReminder = ({ eventId }: PendingEntry): ReactNode => {
    const event = openEvents?.find(({ id }) => id === eventId);
    if (search || !event?.unenteredCount) return null;
    return (
      <View style={styles.reminder}>
        <ListGroup>
          <ReminderRow key={eventId} clubId={clubId} event={event} />
        </ListGroup>
      </View>
    );
  };

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        search={search}
        getSectionKey={(entry) => entry.eventId}
        renderSectionHeading={({ eventId, eventTitle, eventEntryCount }) => (
          <SelectionHeading
            key={eventId}
            title={eventTitle}
            isInSection={(request) => request.sectionId === eventId}
            rowCount={eventEntryCount}
            hasSearch={Boolean(search)}
            selectionStore={selectionStore}
            listRows={() => listRequests(eventId)}
          />
        )}
        renderItem={renderEntry}
        renderSectionFooter={renderReminder}
        emptyMessage={
          <EmptyListMessage
            icon={ClipboardCheck}
            title={t('approvals.entries.empty.title')}
            message={t('approvals.entries.empty.message')}
          />
        }
        footer={
          !search &&
          !query.hasNextPage && (
            <ListGroup>
              <ClubEntryListsRow clubId={clubId} />
              <ClubRemindersRow clubId={clubId} />
            </ListGroup>
          )
        }
      />
      <DecisionBar queue={queue} hasSearch={Boolean(search)} hasRows={Boolean(query.data?.length)} />
      {openEntry && (
        <RecordSheet
          record={findCurrentRow(query.data, openEntry)}
          notice={{ title: convertToRequest(openEntry).skaterName, message: t('approvals.noLongerWaiting') }}
          onClose={closeSheet}
        >
          {(entry) => (
            <RequestSheet
              queue={queue}
              request={convertToRequest(entry)}
              skaterId={entry.isProfileVisible ? entry.skaterId : null}
              hasDuplicate={entry.hasDuplicate}
              onClose={closeSheet}
            >
              <EntryDetails entry={entry} />
            </RequestSheet>
          )}
        </RecordSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reminder: { paddingTop: spacingScale.md } });
