import { useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { useSessionStore } from '@/core/session/sessionStore';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { useIsOffline } from '@/shared/state/connectionStore';
import { MIN_TOUCH_SIZE, spacingScale } from '@/shared/theme';

import { requestCode, type SentCode } from '../api';
import { LanguageChips } from '../components/LanguageChips';
import { ReceivedCodeLink } from '../components/ReceivedCodeLink';
import { WelcomeHero } from '../components/WelcomeHero';

function openCodeScreen(params: SentCode): void {
  router.push({ pathname: '/verify', params });
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const hasSessionExpired = useSessionStore((state) => state.hasExpired);
  const isEmailOnly = useConfigQuery().data?.isSmsEnabled === false;
  const onSubmit = useFormSubmission({
    mutationFn: ({ contact }: { contact: string }) => requestCode(contact),
    onSuccess: openCodeScreen,
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { contact: '' }, onSubmit });
  const contact = useStore(form.store, (state) => state.values.contact);
  const hasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);
  const requiredMessage = t(isEmailOnly ? 'auth.emailRequired' : 'auth.contactRequired');

  return (
    <Screen header={<LanguageChips />}>
      <ScrollContent style={styles.content}>
        <WelcomeHero />
        <View style={styles.form}>
          {hasSessionExpired && <InlineAlert tone="warning" message={t('auth.sessionExpired')} />}
          <form.AppField
            name="contact"
            validators={{ onDynamic: ({ value }) => (value.trim() ? undefined : requiredMessage) }}
          >
            {(field) => (
              <field.FormTextInput
                label={t(isEmailOnly ? 'auth.email' : 'auth.contact')}
                icon={isEmailOnly || /[a-z@]/i.test(field.state.value) ? Mail : Smartphone}
                inputMode="email"
                autoComplete={isEmailOnly ? 'email' : 'username'}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="send"
                onSubmitEditing={() => void form.handleSubmit()}
              />
            )}
          </form.AppField>
          <form.AppForm>
            <form.SubmitButton label={t('auth.sendCode')} />
          </form.AppForm>
          <Typography variant="small" color="secondaryText" align="center">
            {t(isOffline ? 'auth.offlineHint' : 'auth.codeExplanation')}
          </Typography>
          {hasSubmitted && <ReceivedCodeLink contact={contact} onOpenCodeForm={openCodeScreen} />}
        </View>
        <Touchable role="link" onPress={() => router.push('/privacy')} style={styles.privacyLink}>
          <Typography variant="small" color="secondaryText" style={styles.underlined}>
            {t('auth.privacyNotice')}
          </Typography>
        </Touchable>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'space-between',
    paddingHorizontal: spacingScale.xl,
    paddingBottom: spacingScale.sm,
  },
  form: { gap: spacingScale.md },
  privacyLink: { minHeight: MIN_TOUCH_SIZE, alignSelf: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
