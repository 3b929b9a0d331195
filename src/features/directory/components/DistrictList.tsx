import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { District } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';

import { useDistrictListQuery } from '../api';

type Props = { search: string | undefined; skaterId: string | undefined };

export function DistrictList({ search, skaterId }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useDistrictListQuery({ search });

  const renderDistrict = useCallback(
    ({ id, name, kannadaName, clubCount, officialNames }: District) => (
      <ListRow
        icon={MapPin}
        title={formatDistrictName(name, kannadaName)}
        subtitle={joinDetails([
          t('directory.clubCount', { count: clubCount }),
          officialNames.length > 0 && t('directory.officials', { names: officialNames.join(', ') }),
        ])}
        onPress={() => router.push({ pathname: `/districts/${id}`, params: skaterId ? { skaterId } : {} })}
      />
    ),
    [skaterId, t],
  );

  return (
    <PagedList
      query={query}
      layout="rows"
      search={search}
      renderItem={renderDistrict}
      emptyMessage={
        <EmptyListMessage
          icon={MapPin}
          title={t('directory.noDistricts.title')}
          message={t('directory.noDistricts.message')}
        />
      }
    />
  );
}
