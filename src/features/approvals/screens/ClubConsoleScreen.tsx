import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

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

const TABS = ['memberships', 'entries', 'roster'] as const;

type Tab = (typeof TABS)[number];

export function ClubConsoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId, tab: tabParameter } = useLocalSearchParams<{ clubId: string; tab?: string }>();
  const user = useCurrentUser();
  // A district official reads the roster and decides nothing.
  const canDecide =
    hasAnyRole(user, ['state_admin']) || user.roleGrants.some((grant) => grant.clubId === clubId);
  const tab = canDecide ? (TABS.find((value) => value === tabParameter) ?? 'memberships') : 'roster';
  const { data: club, dataUpdatedAt } = useClubQuery(clubId);
  const { data: counts } = useQueueCountQuery(clubId, { enabled: canDecide });
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [search, setSearchText] = useSearchText();

  const openTab = (newTab: Tab): void => router.setParams({ tab: newTab });
  const toggleSearch = (): void => {
    setSearchText('');
    setIsSearchOpen(!isSearchOpen);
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
      {/* The key discards the selection when a notification opens another club on this screen. */}
      {tab === 'memberships' && (
        <MembershipQueue
          key={clubId}
          clubId={clubId}
          search={search}
          requestCount={counts?.membershipCount}
          onOpenRoster={() => openTab('roster')}
        />
      )}
      {tab === 'entries' && <EntryQueue key={clubId} clubId={clubId} search={search} />}
      {tab === 'roster' && <Roster clubId={clubId} search={search} club={club} canRemove={canDecide} />}
    </Screen>
  );
}
