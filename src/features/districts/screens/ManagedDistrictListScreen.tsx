import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { District } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { useDistrictListQuery } from '@/features/directory';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { StatusChip } from '@/shared/components/StatusChip';
import { formatDistrictName, joinDetails } from '@/shared/formatting/text';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { KarnatakaDistrictsButton } from '../components/KarnatakaDistrictsButton';

export function ManagedDistrictListScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useDistrictListQuery({ scope: 'all', search });

  const renderDistrict = useCallback(
    (district: District) => (
      <ListRow
        title={formatDistrictName(district.name, district.kannadaName)}
        subtitle={joinDetails([
          t('districts.clubCount', { count: district.clubCount }),
          district.officialNames.join(', ') ||
            t(district.officialCount > 0 ? 'districts.officialNotSignedIn' : 'districts.noOfficial'),
        ])}
        trailing={!district.active && <StatusChip icon={Ban} label={t('districts.inactive')} />}
        hasChevron
        onPress={() => router.push(`/districts/${district.id}/edit`)}
      />
    ),
    [t],
  );

  return (
    <Screen title={t('districts.title')} updatedAt={query.dataUpdatedAt}>
      <SearchField placeholder={t('districts.searchPlaceholder')} onChangeText={setSearchText} />
      <PagedList
        query={query}
        layout="rows"
        placeholder="textRows"
        search={search}
        renderItem={renderDistrict}
        emptyMessage={
          <EmptyListMessage
            icon={MapIcon}
            title={t('districts.empty.title')}
            message={t('districts.empty.message')}
          >
            <KarnatakaDistrictsButton variant="secondary" />
          </EmptyListMessage>
        }
      />
      <ActionBar>
        <Button
          icon={Plus}
          label={t('districts.add')}
          requiresConnection
          onPress={() => router.push('/manage-districts/new')}
        />
      </ActionBar>
    </Screen>
  );
}
