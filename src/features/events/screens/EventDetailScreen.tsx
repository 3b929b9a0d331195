import { createURL } from 'expo-linking';
import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { queryClient } from '@/core/api/queryClient';
import type { Event, EventSummary } from '@/core/api/types';
import { QueryContent, QuerySectionContent } from '@/core/components/QueryContent';
import { AttachmentList } from '@/features/attachments';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange, formatDeadline } from '@/shared/formatting/dates';
import { useIsOffline } from '@/shared/state/connectionStore';

import { fetchEvent, findListedEvent, useEligibilityQuery, useEventQuery } from '../api';
import { CategorySection } from '../components/CategorySection';
import { EligibilitySection } from '../components/EligibilitySection';
import { EnterActionBar } from '../components/EnterActionBar';
import { EventBackdrop } from '../components/EventBackdrop';
import { EventOverview } from '../components/EventOverview';
import { ScheduleSection } from '../components/ScheduleSection';
import { UnsavedDetails } from '../components/UnsavedDetails';
import { getEventColor } from '../eventAppearance';

export function EventDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const isOffline = useIsOffline();
  const query = useEventQuery(eventId);
  const eligibilityQuery = useEligibilityQuery(eventId);
  // The list's row fills the top of the screen at once, and offline for an event that was never opened.
  const listedEvent = findListedEvent(eventId);
  const event: EventSummary | undefined = query.data ?? listedEvent?.item;

  const shareEvent = ({ title, venue, regDeadline, ...dates }: EventSummary): void => {
    const url = createURL(`events/${eventId}`);
    const message = t('events.detail.shareMessage', {
      title,
      venue,
      url,
      dates: formatDateRange(dates),
      deadline: formatDeadline(regDeadline),
    });
    void Share.share({ message });
  };

  return (
    <Screen
      updatedAt={query.dataUpdatedAt || listedEvent?.updatedAt}
      // The offline notice is translucent, so the rink's lines would cross its text.
      backdrop={
        event && !isOffline && <EventBackdrop color={getEventColor(event)} height={280} rinkWidth={330} />
      }
      action={
        event &&
        event.status !== 'draft' && (
          <IconButton icon={Share2} label={t('events.detail.share')} onPress={() => shareEvent(event)} />
        )
      }
    >
      <QueryContent query={{ ...query, data: event }} placeholder="detail">
        {(summary) => (
          <>
            <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
              <EventOverview event={summary} />
              {summary.status !== 'draft' && <EligibilitySection event={summary} query={eligibilityQuery} />}
              {query.isPaused && !query.data ? (
                <UnsavedDetails event={summary} />
              ) : (
                <QuerySectionContent query={query} placeholder="rows">
                  {(detail) => <EventSections event={detail} />}
                </QuerySectionContent>
              )}
            </ScrollContent>
            <EnterActionBar event={summary} skaters={eligibilityQuery.data} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function EventSections({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {event.schedule.length > 0 && <ScheduleSection schedule={event.schedule} />}
      {event.categories.length > 0 && <CategorySection event={event} />}
      {event.description ? (
        <TitledSection title={t('events.detail.about')}>
          <Typography selectable>{event.description}</Typography>
        </TitledSection>
      ) : null}
      {event.documents.length > 0 && (
        <TitledSection title={t('events.detail.documents')}>
          <AttachmentList
            attachments={event.documents}
            refetchAttachments={async () => (await fetchEvent(event.id)).documents}
          />
        </TitledSection>
      )}
    </>
  );
}
