import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextInput } from '@/core/forms/FormTextInput';

// Use these inside `form.AppField`. Autofill is off, because it would offer the user's own sign-in contact.

export function PublicPhoneInput(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextInput
      label={t('directory.registration.phone')}
      hint={t('directory.registration.publicHint')}
      isOptional
      icon={Phone}
      inputMode="tel"
      autoComplete="off"
    />
  );
}

export function PublicEmailInput(): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextInput
      label={t('directory.registration.email')}
      hint={t('directory.registration.publicHint')}
      isOptional
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
    />
  );
}
