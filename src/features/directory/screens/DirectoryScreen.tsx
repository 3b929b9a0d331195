import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { ClubList } from '../components/ClubList';
import { DistrictList } from '../components/DistrictList';

export function DirectoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId?: string }>();
  const [tab, setTab] = useState<'clubs' | 'districts'>('clubs');
  const [search, setSearchText] = useSearchText();

  return (
    <Screen title={t('directory.title')}>
      <SegmentedTabs
        tabs={[
          { value: 'clubs', label: t('directory.clubs') },
          { value: 'districts', label: t('directory.districts') },
        ]}
        value={tab}
        onChange={setTab}
      />
      <SearchField
        placeholder={t(tab === 'clubs' ? 'directory.searchClubs' : 'directory.searchDistricts')}
        onChangeText={setSearchText}
      />
      {tab === 'clubs' ? (
        <ClubList search={search} skaterId={skaterId} />
      ) : (
        <DistrictList search={search} skaterId={skaterId} />
      )}
      {tab === 'clubs' && !skaterId && (
        <ActionBar>
          <Button
            variant="secondary"
            icon={Plus}
            requiresConnection
            label={t('directory.registration.title')}
            onPress={() => router.push('/clubs/new')}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
