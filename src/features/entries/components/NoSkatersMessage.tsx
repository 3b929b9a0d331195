import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';

export function NoSkatersMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyListMessage
      icon={UserPlus}
      title={t('entries.noSkaters.title')}
      message={t('entries.noSkaters.message')}
    >
      <Button
        requiresConnection
        variant="secondary"
        label={t('entries.noSkaters.action')}
        onPress={() => router.push('/skaters/new')}
      />
    </EmptyListMessage>
  );
}
