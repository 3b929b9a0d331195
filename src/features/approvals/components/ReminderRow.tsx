import { router } from 'expo-router';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenEvent } from '@/core/api/types';
import { useRegistrationStatus } from '@/features/events';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';

import { useReminderMutation } from '../hooks/useReminderMutation';

type Props = {
  clubId: string;
  event: OpenEvent;
  /** Set when no heading above the row names the event. */
  hasEventTitle?: boolean;
};

/** Counts the members who can enter the event and have not, and reminds them. */
export function ReminderRow({ clubId, event, hasEventTitle }: Props): ReactElement {
  const { t } = useTranslation();
  const { label: closingLabel, color } = useRegistrationStatus(event);
  const hasUnenteredMembers = event.unenteredCount > 0;
  const countLabel = hasUnenteredMembers
    ? t('approvals.reminders.unentered', { count: event.unenteredCount })
    : t('approvals.reminders.empty.title');

  return (
    <ListRow
      icon={hasEventTitle ? undefined : UserRoundSearch}
      title={hasEventTitle ? event.title : countLabel}
      subtitle={hasEventTitle ? countLabel : closingLabel}
      onPress={hasUnenteredMembers ? () => router.push(`/clubs/${clubId}/unentered/${event.id}`) : undefined}
      action={event.remindableCount > 0 && <ReminderAction clubId={clubId} event={event} />}
    >
      {hasEventTitle && (
        <Typography variant="small" color={color}>
          {closingLabel}
        </Typography>
      )}
    </ListRow>
  );
}

function ReminderAction({ clubId, event }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOpen } = useRegistrationStatus(event);
  const reminder = useReminderMutation({ clubId, eventId: event.id });

  if (event.isRemindedToday) {
    return (
      <Typography variant="small" weight="semibold" color="success" align="right">
        {t('approvals.reminders.sentToday')}
      </Typography>
    );
  }
  return (
    <Button
      variant="link"
      isCompact
      label={t('approvals.reminders.remind')}
      aria-label={`${t('approvals.reminders.remind')}: ${event.title}`}
      requiresConnection
      disabled={!isOpen}
      isLoading={reminder.isPending}
      onPress={() => reminder.mutate()}
    />
  );
}
