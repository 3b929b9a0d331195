import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSelectionStore } from '@/core/selection/selectionStore';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useClubQuery } from '@/features/clubs';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useQueueCountQuery } from '../api';
import { EntryQueue } from '../components/EntryQueue';
import { MembershipQueue } from '../components/MembershipQueue';
import { Roster } from '../components/Roster';
import type { QueuedRequest } from '../queuedRequest';

const TABS = ['memberships', 'entries', 'roster'] as const;

type Tab = (typeof TABS)[number];

export function ClubConsoleScreen(): ReactElement {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  // The key discards the selections when a notification opens another club on this screen.
  return <ClubConsole key={clubId} clubId={clubId} />;
}

function ClubConsole({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  // `mode` is a route parameter so that a notification, whose link has none, closes the search.
  const { tab: tabParameter, mode } = useLocalSearchParams<{ tab?: string; mode?: 'search' }>();
  const user = useCurrentUser();
  // A district official reads the roster and decides nothing.
  const canDecide =
    hasAnyRole(user, ['state_admin']) || user.roleGrants.some((grant) => grant.clubId === clubId);
  const tab = canDecide ? (TABS.find((value) => value === tabParameter) ?? 'memberships') : 'roster';
  const { data: club, dataUpdatedAt } = useClubQuery(clubId);
  const { data: counts } = useQueueCountQuery(clubId, { enabled: canDecide });
  const [membershipSelection] = useState(createSelectionStore<QueuedRequest>);
  const [entrySelection] = useState(createSelectionStore<QueuedRequest>);
  const [searchText, setSearchText] = useSearchText();
  const isSearchOpen = mode === 'search';
  const search = isSearchOpen ? searchText : undefined;

  const openTab = (newTab: Tab): void => router.setParams({ tab: newTab });
  const toggleSearch = (): void => {
    setSearchText('');
    router.setParams({ mode: isSearchOpen ? undefined : 'search' });
  };

  return (
    <Screen
      title={club?.name}
      updatedAt={dataUpdatedAt}
      action={
        <IconButton
          icon={isSearchOpen ? X : Search}
          label={t(isSearchOpen ? 'events.closeSearch' : 'common.search')}
          onPress={toggleSearch}
        />
      }
    >
      {canDecide && (
        <SegmentedTabs
          tabs={[
            { value: 'memberships', label: t('approvals.memberships.tab'), count: counts?.membershipCount },
            { value: 'entries', label: t('approvals.entries.tab'), count: counts?.entryCount },
            { value: 'roster', label: t('approvals.roster.tab') },
          ]}
          value={tab}
          onChange={openTab}
        />
      )}
      {isSearchOpen && (
        <SearchField
          autoFocus
          placeholder={t(`approvals.${tab}.searchPlaceholder`)}
          onChangeText={setSearchText}
        />
      )}
      {tab === 'memberships' && (
        <MembershipQueue
          clubId={clubId}
          search={search}
          selectionStore={membershipSelection}
          requestCount={counts?.membershipCount}
          onOpenRoster={() => openTab('roster')}
        />
      )}
      {tab === 'entries' && <EntryQueue clubId={clubId} search={search} selectionStore={entrySelection} />}
      {tab === 'roster' && <Roster clubId={clubId} search={search} club={club} canRemove={canDecide} />}
    </Screen>
  );
}
