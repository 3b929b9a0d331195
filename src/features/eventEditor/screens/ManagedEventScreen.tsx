import { router, useLocalSearchParams } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/core/api/types';
import { QueryContent, QuerySectionContent } from '@/core/components/QueryContent';
import { RecordSheet } from '@/core/components/RecordSheet';
import { StaffActionsRow } from '@/core/components/StaffActionsRow';
import { translateReason } from '@/core/formatting/reasons';
import { useEventQuery } from '@/features/events';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';

import { useEntryCountsQuery } from '../api';
import { CancelEventSheet } from '../components/CancelEventSheet';
import { EntryCountsCard } from '../components/EntryCountsCard';
import { EventActionBar, EventActionList, type SheetAction } from '../components/EventActions';
import { EventConfirmationSheet } from '../components/EventConfirmationSheet';
import { EventOverviewCard } from '../components/EventOverviewCard';

/** The statuses of an event that each sheet applies to. */
const REQUIRED_STATUSES: Record<SheetAction, Event['status'][]> = {
  publish: ['draft'],
  delete: ['draft'],
  close: ['published'],
  reopen: ['closed'],
  cancel: ['published', 'closed'],
};

export function ManagedEventScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const eventQuery = useEventQuery(eventId);
  const countsQuery = useEntryCountsQuery(eventId);
  const [sheetAction, setSheetAction] = useState<SheetAction>();
  const closeSheet = (): void => setSheetAction(undefined);

  return (
    <Screen title={t('eventEditor.manage.title')} updatedAt={eventQuery.dataUpdatedAt}>
      <QueryContent query={eventQuery} placeholder="summary">
        {(event) => (
          <>
            <ScrollContent onRefresh={() => Promise.all([eventQuery.refetch(), countsQuery.refetch()])}>
              <EventOverviewCard event={event} />
              {event.cancelReason !== null && (
                <InlineAlert
                  title={t('events.detail.cancelled')}
                  message={translateReason(event.cancelReason)}
                />
              )}
              {event.status !== 'draft' && (
                <TitledSection title={t('eventEditor.manage.entries')}>
                  <QuerySectionContent query={countsQuery} placeholder="cards">
                    {(counts) => (
                      <EntryCountsCard counts={counts} isCancelled={event.status === 'cancelled'} />
                    )}
                  </QuerySectionContent>
                  <ListGroup>
                    <ListRow
                      icon={ListOrdered}
                      title={t('entryList.title')}
                      subtitle={t('entryList.organizerSummary')}
                      onPress={() => router.push(`/events/${eventId}/entry-list`)}
                    />
                    {event.feeInr > 0 && (
                      <ListRow
                        icon={Wallet}
                        title={t('ledger.title')}
                        subtitle={t('ledger.summary')}
                        onPress={() =>
                          router.push(`/events/${eventId}/payments${event.payee ? '' : '?tab=received'}`)
                        }
                      />
                    )}
                  </ListGroup>
                </TitledSection>
              )}
              <EventActionList event={event} onOpenSheet={setSheetAction} />
              <StaffActionsRow recordId={eventId} />
            </ScrollContent>
            <EventActionBar event={event} onOpenSheet={setSheetAction} />
            {sheetAction && (
              <RecordSheet
                record={REQUIRED_STATUSES[sheetAction].includes(event.status) ? event : undefined}
                notice={{ title: event.title }}
                onClose={closeSheet}
              >
                {() =>
                  sheetAction === 'cancel' ? (
                    <CancelEventSheet event={event} onClose={closeSheet} />
                  ) : (
                    <EventConfirmationSheet event={event} action={sheetAction} onClose={closeSheet} />
                  )
                }
              </RecordSheet>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
