import { router } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/ListRow';

export function ClubEntryListsRow({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ListOrdered}
      title={t('entryList.events.title')}
      subtitle={t('entryList.events.summary')}
      onPress={() => router.push(`/clubs/${clubId}/entry-lists`)}
    />
  );
}
