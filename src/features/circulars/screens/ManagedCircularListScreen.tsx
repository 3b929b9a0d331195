import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useCircularListQuery } from '../api';
import { CircularList } from '../components/CircularList';

export function ManagedCircularListScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useCircularListQuery({ scope: 'managed', search });

  return (
    <Screen title={t('circulars.managed.title')} updatedAt={query.dataUpdatedAt}>
      <SearchField placeholder={t('circulars.search')} onChangeText={setSearchText} />
      <CircularList
        query={query}
        search={search}
        emptyMessage={
          <EmptyListMessage
            icon={Megaphone}
            title={t('circulars.managed.emptyTitle')}
            message={t('circulars.managed.emptyMessage')}
          />
        }
      />
      <ActionBar>
        <Button
          requiresConnection
          icon={Plus}
          label={t('circulars.composer.title')}
          onPress={() => router.push('/manage-circulars/new')}
        />
      </ActionBar>
    </Screen>
  );
}
