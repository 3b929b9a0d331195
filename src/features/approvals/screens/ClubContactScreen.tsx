import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { useClubQuery } from '@/features/clubs';
import { Screen } from '@/shared/components/Screen';

import { ClubContactForm } from '../components/ClubContactForm';

export function ClubContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const query = useClubQuery(clubId);

  return (
    <Screen title={t('approvals.contact.title')} updatedAt={query.dataUpdatedAt}>
      <FormQueryContent query={query}>{(club) => <ClubContactForm club={club} />}</FormQueryContent>
    </Screen>
  );
}
