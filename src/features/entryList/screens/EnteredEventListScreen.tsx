import { router, useLocalSearchParams } from 'expo-router';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { EnteredEvent } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { PagedList } from '@/core/components/PagedList';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { Typography } from '@/shared/components/Typography';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';
import { navigateBack } from '@/shared/navigation';

import { useEnteredEventsQuery } from '../api';

export function EnteredEventListScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const query = useEnteredEventsQuery(clubId);
  const user = useCurrentUser();
  // The list needs the club filter only for a user who can read other clubs' entries too.
  const hasWiderScope =
    hasAnyRole(user, ['state_admin', 'district_official']) ||
    user.roleGrants.some((grant) => grant.clubId && grant.clubId !== clubId);

  const renderEvent = useCallback(
    (event: EnteredEvent) => (
      <ListRow
        title={event.title}
        subtitle={joinDetails([
          formatDateRange(event),
          event.status !== 'cancelled' &&
            t('entryList.events.confirmedCount', { count: event.confirmedCount }),
        ])}
        trailing={event.status === 'cancelled' && <EntryStatusChip status="cancelled" />}
        hasChevron
        onPress={() =>
          router.push(`/events/${event.id}/entry-list${hasWiderScope ? `?clubId=${clubId}` : ''}`)
        }
      >
        {event.undecidedCount > 0 && (
          <Typography variant="small" color="accent">
            {t('entryList.summary.undecidedCount', { count: event.undecidedCount })}
          </Typography>
        )}
      </ListRow>
    ),
    [clubId, hasWiderScope, t],
  );

  return (
    <Screen title={t('entryList.events.title')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="rows"
        placeholder="textRows"
        renderItem={renderEvent}
        emptyMessage={
          <EmptyListMessage
            icon={Ticket}
            title={t('entryList.events.empty.title')}
            message={t('entryList.events.empty.message')}
          >
            <Button variant="secondary" label={t('common.goBack')} onPress={navigateBack} />
          </EmptyListMessage>
        }
      />
    </Screen>
  );
}
