import { useLocalSearchParams } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/navigation';

import { useOpenEventsQuery, useUnenteredMembersQuery } from '../api';
import { MemberRow } from '../components/MemberRow';
import { useReminderMutation } from '../hooks/useReminderMutation';

export function UnenteredMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId, eventId } = useLocalSearchParams<{ clubId: string; eventId: string }>();
  const query = useUnenteredMembersQuery({ clubId, eventId });
  const event = useOpenEventsQuery(clubId, eventId).data?.[0];
  const reminder = useReminderMutation({ clubId, eventId });

  return (
    <Screen title={t('approvals.reminders.heading')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="rows"
        getSectionKey={event && (() => event.title)}
        renderItem={renderMember}
        emptyMessage={
          <EmptyListMessage
            icon={UserRoundCheck}
            title={t('approvals.reminders.empty.title')}
            message={t('approvals.reminders.empty.message')}
          >
            <Button variant="secondary" label={t('common.goBack')} onPress={navigateBack} />
          </EmptyListMessage>
        }
      />
      {event && event.remindableCount > 0 && (
        <ActionBar
          hint={t(event.isRemindedToday ? 'approvals.reminders.sentTodayHint' : 'approvals.reminders.hint')}
        >
          <Button
            icon={BellRing}
            label={t('approvals.reminders.remindCounted', { count: event.remindableCount })}
            requiresConnection
            disabled={event.isRemindedToday}
            isLoading={reminder.isPending}
            onPress={() => reminder.mutate()}
          />
        </ActionBar>
      )}
    </Screen>
  );
}

function renderMember(member: Member): ReactElement {
  return <MemberRow member={member} />;
}
