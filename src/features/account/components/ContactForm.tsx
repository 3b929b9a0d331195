import { useStore } from '@tanstack/react-form';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { ReceivedCodeLink, requestCode, type SentCode } from '@/features/auth';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { formatContact } from '@/shared/formatting/text';

import { RemoveContactButton } from './RemoveContactButton';

const INPUT_PROPS = {
  phone: { icon: Smartphone, inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: Mail, inputMode: 'email', autoComplete: 'email' },
} as const;

type Props = {
  contactType: keyof typeof INPUT_PROPS;
  /** The contact that the new one replaces. */
  currentContact: string | null;
  initialContact: string;
  onCodeSent: (sentCode: SentCode) => void;
};

export function ContactForm({
  contactType,
  currentContact,
  initialContact,
  onCodeSent,
}: Props): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: ({ contact }: { contact: string }) => requestCode(contact),
    onSuccess: onCodeSent,
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { contact: initialContact }, onSubmit });
  const contact = useStore(form.store, (state) => state.values.contact);
  const hasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);

  // POST /auth/code takes either type, so the type is validated before a code is sent.
  const validateContactType = ({ value }: { value: string }): string | undefined =>
    value.trim() && value.includes('@') === (contactType === 'email')
      ? undefined
      : t(`account.${contactType}.invalid`);

  return (
    <>
      <ScrollContent>
        <Typography color="secondaryText">
          {currentContact
            ? t('account.contact.replacement', { contact: formatContact(currentContact) })
            : t('account.contact.explanation')}
        </Typography>
        <form.AppField name="contact" validators={{ onDynamic: validateContactType }}>
          {(field) => (
            <field.FormTextInput
              {...INPUT_PROPS[contactType]}
              label={t(`account.${contactType}.${currentContact ? 'newLabel' : 'label'}`)}
              autoFocus={!currentContact}
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              onSubmitEditing={() => void form.handleSubmit()}
            />
          )}
        </form.AppField>
        {(hasSubmitted || initialContact !== '') && (
          <ReceivedCodeLink contact={contact} onOpenCodeForm={onCodeSent} />
        )}
        <RemoveContactButton contactType={contactType} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('auth.sendCode')} hint={t('auth.codeExplanation')} hasErrorSummary={false} />
      </form.AppForm>
    </>
  );
}
