import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { useOwnSkatersQuery } from '@/features/skaters';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/SectionHeading';
import { formatDistrictName, getShortName } from '@/shared/formatting/text';

import { ClubRow } from './ClubRow';
import { ClubStatusChip } from './ClubStatusChip';
import { useClubListQuery } from '../hooks/directoryQueries';

type Props = { search: string | undefined; skaterId: string | undefined };

export function ClubList({ search, skaterId }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useClubListQuery({ search });
  const applications = useClubListQuery({ scope: 'applied', status: 'any' }).data ?? [];
  const skater = useOwnSkatersQuery().data?.find(({ id }) => id === skaterId);
  const hasApplications = !search && !skater && applications.length > 0;
  const heading = skater
    ? t('directory.chooseClubFor', { name: getShortName(skater.fullName) })
    : t('directory.approvedClubs');

  const renderClub = useCallback((club: Club) => <ClubRow club={club} skaterId={skaterId} />, [skaterId]);

  return (
    <PagedList
      query={query}
      layout="rows"
      search={search}
      header={hasApplications && <ApplicationsSection applications={applications} />}
      getSectionKey={() => heading}
      renderItem={renderClub}
      emptyMessage={
        <EmptyListMessage
          icon={UsersRound}
          title={t('directory.noClubs.title')}
          message={t('directory.noClubs.message')}
        />
      }
    />
  );
}

function ApplicationsSection({ applications }: { applications: Club[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('directory.yourApplications')}>
      <ListGroup>
        {applications.map((club) => (
          <ListRow
            key={club.id}
            title={club.name}
            subtitle={formatDistrictName(club.districtName, club.districtKannadaName)}
            trailing={<ClubStatusChip status={club.status} />}
            onPress={() => router.push(`/clubs/${club.id}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
