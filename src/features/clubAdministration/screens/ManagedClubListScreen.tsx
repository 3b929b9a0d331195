import { router, useLocalSearchParams } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ClubStatusChip, useClubListQuery } from '@/features/clubs';
import { Avatar } from '@/shared/components/Avatar';
import { Button } from '@/shared/components/Button';
import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { FilterBar } from '@/shared/components/FilterChip';
import { IconButton } from '@/shared/components/IconButton';
import { IconText } from '@/shared/components/IconText';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { ChipRow } from '@/shared/components/StatusChip';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';
import { useSearchText } from '@/shared/hooks/useSearchText';

const FILTERS = {
  pending: { status: 'pending', scope: 'managed' },
  approved: { status: 'approved', scope: 'managed' },
  without_admin: { status: 'approved', scope: 'without_admin' },
  suspended: { status: 'suspended', scope: 'managed' },
  rejected: { status: 'rejected', scope: 'managed' },
} as const;

type FilterName = keyof typeof FILTERS;

export function ManagedClubListScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  // Only a state admin appoints a club's admin.
  const filterNames = (Object.keys(FILTERS) as FilterName[]).filter(
    (name) => isStateAdmin || name !== 'without_admin',
  );
  const filterName = filterNames.find((name) => name === params.filter) ?? 'approved';
  const [search, setSearchText] = useSearchText();
  const query = useClubListQuery(search ? { status: 'any', scope: 'managed', search } : FILTERS[filterName]);

  return (
    <Screen
      title={t('clubAdministration.title')}
      updatedAt={query.dataUpdatedAt}
      action={
        <IconButton
          icon={Plus}
          label={t('clubAdministration.register')}
          requiresConnection
          onPress={() => router.push('/clubs/new')}
        />
      }
    >
      <SearchField placeholder={t('clubAdministration.searchPlaceholder')} onChangeText={setSearchText} />
      {!search && (
        <FilterBar>
          {filterNames.map((name) => (
            <ChoiceChip
              key={name}
              label={t(`clubAdministration.filters.${name}`)}
              isSelected={name === filterName}
              onPress={() => router.setParams({ filter: name })}
            />
          ))}
        </FilterBar>
      )}
      <PagedList
        key={filterName}
        query={query}
        layout="rows"
        search={search}
        renderItem={search ? renderMatch : renderClub}
        emptyMessage={
          <EmptyListMessage
            icon={Building2}
            title={t(`clubAdministration.empty.${filterName}.title`)}
            message={t(`clubAdministration.empty.${filterName}.message`)}
          >
            {(filterName === 'pending' || filterName === 'approved') && (
              <Button
                variant="secondary"
                label={t('clubAdministration.register')}
                requiresConnection
                onPress={() => router.push('/clubs/new')}
              />
            )}
          </EmptyListMessage>
        }
      />
    </Screen>
  );
}

function ManagedClubRow({ club, hasStatusChip }: { club: Club; hasStatusChip: boolean }): ReactElement {
  const { t } = useTranslation();
  const isApplication = club.status === 'pending' || club.status === 'rejected';

  return (
    <ListRow
      leading={<Avatar name={club.name} />}
      title={club.name}
      subtitle={joinDetails([
        formatDistrictName(club.districtName, club.districtKannadaName),
        isApplication
          ? t('clubAdministration.appliedOn', { date: formatShortDate(getAssociationDate(club.createdAt)) })
          : t('clubAdministration.memberCount', { count: club.memberCount }),
      ])}
      onPress={() => router.push(`/manage-clubs/${club.id}`)}
    >
      {club.status === 'approved' && club.adminUserIds.length === 0 && (
        <IconText icon={UserRoundX} color="warning" text={t('clubAdministration.filters.without_admin')} />
      )}
      {hasStatusChip && (
        <ChipRow>
          <ClubStatusChip status={club.status} />
        </ChipRow>
      )}
    </ListRow>
  );
}

function renderClub(club: Club): ReactElement {
  return <ManagedClubRow club={club} hasStatusChip={false} />;
}

function renderMatch(club: Club): ReactElement {
  return <ManagedClubRow club={club} hasStatusChip />;
}
