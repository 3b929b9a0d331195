import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/core/api/types';
import { Avatar } from '@/shared/components/Avatar';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';

type Props = {
  club: Club;
  /** The skater to preselect in the club's "Request to join". */
  skaterId?: string;
};

export function ClubRow({ club, skaterId }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<Avatar name={club.name} />}
      title={club.name}
      subtitle={joinDetails([
        formatDistrictName(club.districtName, club.districtKannadaName),
        club.memberCount > 0 && t('directory.memberCount', { count: club.memberCount }),
      ])}
      onPress={() => router.push({ pathname: `/clubs/${club.id}`, params: skaterId ? { skaterId } : {} })}
    >
      {club.adminNames.length > 0 && (
        <Typography variant="small" color="secondaryText">
          {t('directory.administrators', { names: club.adminNames.join(', ') })}
        </Typography>
      )}
    </ListRow>
  );
}
