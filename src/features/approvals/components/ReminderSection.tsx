import { router } from 'expo-router';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenEvent } from '@/core/api/types';
import { QuerySectionContent, type QueryState } from '@/core/components/QueryContent';
import { useRegistrationStatus } from '@/features/events';
import { Button } from '@/shared/components/Button';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';

import { useReminderMutation } from '../hooks/useReminderMutation';

type Props = { clubId: string; query: QueryState<OpenEvent[]> };

/** One row for each open event that a member can still enter. */
export function ReminderSection({ clubId, query }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <QuerySectionContent query={query} placeholder="rows">
      {(openEvents) => {
        const events = openEvents.filter((event) => event.unenteredCount > 0);
        return (
          events.length > 0 && (
            <Section title={t('approvals.reminders.heading')}>
              <ListGroup>
                {events.map((event) => (
                  <ReminderRow key={event.id} clubId={clubId} event={event} />
                ))}
              </ListGroup>
            </Section>
          )
        );
      }}
    </QuerySectionContent>
  );
}

function ReminderRow({ clubId, event }: { clubId: string; event: OpenEvent }): ReactElement {
  const { t } = useTranslation();
  const { isOpen, label: closingLabel, color } = useRegistrationStatus(event);
  const reminder = useReminderMutation({ clubId, eventId: event.id });
  const buttonLabel = t(
    event.isRemindedToday ? 'approvals.reminders.sentToday' : 'approvals.reminders.remind',
  );

  return (
    <ListRow
      icon={UserRoundSearch}
      title={t('approvals.reminders.unentered', { count: event.unenteredCount })}
      subtitle={event.title}
      onPress={() => router.push(`/clubs/${clubId}/unentered/${event.id}`)}
      action={
        <Button
          variant="link"
          isCompact
          label={buttonLabel}
          aria-label={`${buttonLabel}: ${event.title}`}
          changesData
          disabled={event.isRemindedToday || !isOpen}
          isLoading={reminder.isPending}
          onPress={() => reminder.mutate()}
        />
      }
    >
      <Typography variant="small" color={color}>
        {closingLabel}
      </Typography>
    </ListRow>
  );
}
