import { router } from 'expo-router';
import UserRoundCog from 'lucide-react-native/icons/user-round-cog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/shared/components/ListRow';

import { useUserQuery } from '../api';
import { formatPersonName } from '../personNames';

/** Opens the account of a skater's owner. For a state admin. */
export function AccountRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: person } = useUserQuery(userId);

  return (
    <ListRow
      icon={UserRoundCog}
      title={t('records.account')}
      subtitle={person && formatPersonName(person)}
      onPress={() => router.push(`/people/${userId}`)}
    />
  );
}
