import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useUserListQuery } from '../api';
import { PersonRow } from '../components/PersonRow';

export function PeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useUserListQuery({ scope: search ? 'all' : 'staff', search });

  return (
    <Screen title={t('people.title')} updatedAt={query.dataUpdatedAt}>
      <SearchField placeholder={t('people.searchPlaceholder')} onChangeText={setSearchText} />
      <PagedList
        query={query}
        layout="rows"
        search={search}
        getSectionKey={() => t(search ? 'people.everyone' : 'people.staff')}
        renderItem={renderPerson}
        emptyMessage={
          <EmptyListMessage
            icon={UserRoundCog}
            title={t('people.noRoles')}
            message={t('people.grant.personHint')}
          />
        }
      />
      <ActionBar>
        <Button
          icon={UserPlus}
          label={t('people.grant.title')}
          requiresConnection
          onPress={() => router.push('/people/grant')}
        />
      </ActionBar>
    </Screen>
  );
}

function renderPerson(person: User): ReactElement {
  return <PersonRow person={person} onPress={() => router.push(`/people/${person.id}`)} />;
}
