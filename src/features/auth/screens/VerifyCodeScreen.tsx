import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionStore } from '@/core/session/sessionStore';
import { Screen } from '@/shared/components/Screen';

import { signIn } from '../api';
import { CodeForm } from '../components/CodeForm';

export function VerifyCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { contact = '', resendAfterSeconds = '0' } = useLocalSearchParams<{
    contact?: string;
    resendAfterSeconds?: string;
  }>();

  return (
    <Screen>
      <CodeForm
        contact={contact}
        resendAfterSeconds={Number(resendAfterSeconds)}
        submitLabel={t('auth.verify.submit')}
        verifyCode={(code) => signIn(contact, code)}
        onSuccess={({ token, user }) => useSessionStore.setState({ token, user, hasExpired: false })}
      />
    </Screen>
  );
}
