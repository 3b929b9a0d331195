import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingEntry } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { formatAgeGroup, getCategoryName } from '@/core/formatting/categories';
import { i18n } from '@/core/i18n/i18n';
import { ClubEntryListsRow } from '@/features/entryList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/SectionHeading';
import { StatusChip } from '@/shared/components/StatusChip';
import { joinDetails } from '@/shared/formatting/text';

import { DecisionBar } from './DecisionBar';
import { QueueHeading } from './QueueHeading';
import { ReminderSection } from './ReminderSection';
import { RequestRow } from './RequestRow';
import { SkaterSheet } from './SkaterSheet';
import { type ClubListFilters, useEntryQueueQuery, useOpenEventsQuery } from '../hooks/clubQueries';
import { listAllItems } from '../queueRequests';
import { createSelectionStore, type SelectedRequest } from '../selectionStore';

function describeRequest({ id, skaterName, eventId }: PendingEntry): SelectedRequest {
  return { id, skaterName: skaterName ?? i18n.t('common.removedSkater'), sectionId: eventId };
}

/** `Age 12 · U14` or `Age 12 · 2 categories` */
function formatEntrySummary({ age, categories }: PendingEntry): string {
  const categoryLabels =
    categories.length === 1
      ? categories.map(getCategoryName)
      : [i18n.t('approvals.entries.categoryCount', { count: categories.length })];
  return joinDetails([age !== null && i18n.t('common.age', { age }), ...categoryLabels]);
}

export function EntryQueue({ clubId, search }: ClubListFilters): ReactElement {
  const { t } = useTranslation();
  const query = useEntryQueueQuery({ clubId, search });
  const openEventsQuery = useOpenEventsQuery(clubId);
  const [selectionStore] = useState(createSelectionStore);
  const [openEntry, setOpenEntry] = useState<PendingEntry>();

  const listRequests = async (eventId: string): Promise<SelectedRequest[]> => {
    const entries = await listAllItems((apiClient, page) =>
      apiClient.GET('/entry-requests', { params: { query: { clubId, eventId, search, ...page } } }),
    );
    return entries.map(describeRequest);
  };

  const renderEntry = useCallback(
    (entry: PendingEntry) => (
      <RequestRow
        request={describeRequest(entry)}
        selectionStore={selectionStore}
        subtitle={formatEntrySummary(entry)}
        thumbnailUrl={entry.thumbnailUrl}
        hasDuplicate={entry.hasDuplicate}
        trailing={entry.isPaid && <StatusChip color="success" label={t('approvals.entries.paid')} />}
        onOpenDetails={() => setOpenEntry(entry)}
      />
    ),
    [selectionStore, t],
  );

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        search={search}
        getSectionKey={(entry) => entry.eventId}
        renderSectionHeading={({ eventId, eventTitle, eventEntryCount }) => (
          <QueueHeading
            title={eventTitle}
            sectionId={eventId}
            rowCount={eventEntryCount}
            hasSearch={Boolean(search)}
            selectionStore={selectionStore}
            listRequests={() => listRequests(eventId)}
          />
        )}
        renderItem={renderEntry}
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
            <>
              <ListGroup>
                <ClubEntryListsRow clubId={clubId} />
              </ListGroup>
              <ReminderSection clubId={clubId} query={openEventsQuery} />
            </>
          )
        }
      />
      <DecisionBar
        queueName="entries"
        selectionStore={selectionStore}
        hasRows={Boolean(query.data?.length)}
      />
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenEntry(undefined)} />}
    </>
  );
}

function EntrySheet({ entry, onClose }: { entry: PendingEntry; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <SkaterSheet
      name={describeRequest(entry).skaterName}
      skaterId={entry.isProfileVisible ? entry.skaterId : null}
      hasDuplicate={entry.hasDuplicate}
      onClose={onClose}
    >
      <Section
        title={entry.eventTitle}
        action={{ label: t(entry.isPaid ? 'approvals.entries.paid' : 'common.free') }}
      >
        <ListGroup>
          {entry.categories.map((category) => (
            <ListRow
              key={category.code}
              title={getCategoryName(category)}
              subtitle={joinDetails([
                t(`common.discipline.${category.discipline}`),
                t('events.ages', { range: formatAgeGroup(category) }),
              ])}
            />
          ))}
        </ListGroup>
      </Section>
    </SkaterSheet>
  );
}
