import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/core/components/QueryContent';
import { useClubQuery } from '@/features/clubs';
import { Screen } from '@/shared/components/Screen';

import { ClubContactForm } from '../components/ClubContactForm';

export function ClubContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  const query = useClubQuery(clubId);

  return (
    <Screen title={t('approvals.contact.title')} updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="form">
        {(club) => <ClubContactForm club={club} />}
      </QueryContent>
    </Screen>
  );
}
