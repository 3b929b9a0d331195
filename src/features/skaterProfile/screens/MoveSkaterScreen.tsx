import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Skater, User } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { QueryContent } from '@/core/components/QueryContent';
import { formatPersonName, formatPrimaryContact, PersonRow, useUserListQuery } from '@/features/people';
import { useSkaterQuery } from '@/features/skaters';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { Typography } from '@/shared/components/Typography';
import { useSearchText } from '@/shared/hooks/useSearchText';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { moveSkater } from '../api';

export function MoveSkaterScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const query = useSkaterQuery(skaterId);

  return (
    <Screen title={t('skaters.move.title')}>
      <QueryContent query={query} placeholder="rows">
        {(skater) => <OwnerPicker skater={skater} />}
      </QueryContent>
    </Screen>
  );
}

function OwnerPicker({
  skater: { id, fullName: name, ownerUserId: currentOwnerId },
}: {
  skater: Skater;
}): ReactElement {
  const { t } = useTranslation();
  const [search, setSearchText] = useSearchText();
  const query = useUserListQuery({ search });
  const [newOwner, setNewOwner] = useState<User>();
  const mutation = useMutation({
    mutationFn: (ownerUserId: string) => moveSkater(id, ownerUserId),
    onSuccess: () => {
      setNewOwner(undefined);
      showToast(t('skaters.move.done', { name }));
      navigateBack();
    },
    meta: INLINE_ERROR,
  });
  const renderPerson = useCallback(
    (person: User) =>
      person.id === currentOwnerId ? (
        <PersonRow person={person} note={t('skaters.move.currentOwner')} />
      ) : (
        <PersonRow person={person} onPress={() => setNewOwner(person)} />
      ),
    [currentOwnerId, t],
  );

  return (
    <>
      <SearchField placeholder={t('people.searchPlaceholder')} onChangeText={setSearchText} />
      <PagedList
        query={query}
        layout="rows"
        renderItem={renderPerson}
        header={<Typography color="secondaryText">{t('skaters.move.hint', { name })}</Typography>}
        emptyMessage={
          <EmptyListMessage
            icon={SearchX}
            title={t('common.noMatches.title')}
            message={t('skaters.move.unknownPerson')}
          />
        }
      />
      {newOwner && (
        <ConfirmationSheet
          title={t('skaters.move.confirmTitle', { name })}
          message={t('skaters.move.consequence', {
            ownerName: formatPersonName(newOwner),
            contact: formatPrimaryContact(newOwner),
          })}
          confirmLabel={t('skaters.move.confirm')}
          isDestructive
          mutation={mutation}
          onConfirm={() => mutation.mutate(newOwner.id)}
          onClose={() => setNewOwner(undefined)}
        />
      )}
    </>
  );
}
