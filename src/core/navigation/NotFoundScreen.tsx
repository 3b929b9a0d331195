import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { useSessionStore } from '../session/sessionStore';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((state) => state.user !== null);

  return (
    <Screen>
      <ScrollContent>
        <EmptyListMessage
          icon={SearchX}
          title={t('common.unavailable')}
          message={t('common.notFound.message')}
        >
          <Button
            variant="secondary"
            label={t('common.notFound.goHome')}
            onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
          />
        </EmptyListMessage>
      </ScrollContent>
    </Screen>
  );
}
