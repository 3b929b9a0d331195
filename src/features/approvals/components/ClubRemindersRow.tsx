import { router } from 'expo-router';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/ListRow';

export function ClubRemindersRow({ clubId }: { clubId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={UserRoundSearch}
      title={t('approvals.reminders.heading')}
      subtitle={t('approvals.reminders.summary')}
      onPress={() => router.push(`/clubs/${clubId}/unentered`)}
    />
  );
}
