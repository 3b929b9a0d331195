import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, District } from '@/core/api/types';
import { ContactGroup } from '@/core/components/ContactGroup';
import { PagedList } from '@/core/components/PagedList';
import { QueryContent } from '@/core/components/QueryContent';
import { useClubListQuery } from '@/features/clubs';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ProfileHeader } from '@/shared/components/ProfileHeader';
import { Screen } from '@/shared/components/Screen';
import { TitledSection } from '@/shared/components/SectionHeading';
import { formatDistrictName } from '@/shared/formatting/text';

import { useDistrictQuery } from '../api';
import { ClubRow } from '../components/ClubRow';

export function DistrictScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId, skaterId } = useLocalSearchParams<{ districtId: string; skaterId?: string }>();
  const districtQuery = useDistrictQuery(districtId);
  const clubsQuery = useClubListQuery({ districtId });

  const renderClub = useCallback((club: Club) => <ClubRow club={club} skaterId={skaterId} />, [skaterId]);

  return (
    <Screen title={t('directory.district.title')} updatedAt={districtQuery.dataUpdatedAt}>
      <QueryContent query={districtQuery} placeholder="profile">
        {(district) => (
          <PagedList
            query={clubsQuery}
            layout="rows"
            header={<DistrictSummary district={district} />}
            getSectionKey={() => t('directory.clubs')}
            renderItem={renderClub}
            emptyMessage={
              <TitledSection title={t('directory.clubs')}>
                <ListGroup>
                  <ListRow
                    requiresConnection
                    icon={Plus}
                    title={t('directory.registration.title')}
                    titleColor="accent"
                    onPress={() => router.push(`/clubs/new?districtId=${districtId}`)}
                  />
                </ListGroup>
              </TitledSection>
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function DistrictSummary({ district }: { district: District }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <ProfileHeader
        image={<IconTile icon={MapPin} color="violet" size={80} isRound />}
        name={formatDistrictName(district.name, district.kannadaName)}
        subtitle={t('directory.clubCount', { count: district.clubCount })}
        color="violet"
      />
      <TitledSection title={t('directory.contact.title')}>
        <ContactGroup
          names={district.officialNames}
          roleLabel={t('common.role.district_official')}
          phone={district.contactPhone}
          formattedPhone={district.formattedContactPhone}
          email={district.contactEmail}
        />
      </TitledSection>
    </>
  );
}
