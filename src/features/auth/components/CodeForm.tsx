import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { convertKannadaDigits } from '@/shared/formatting/numbers';
import { formatContact } from '@/shared/formatting/text';
import { fontFamilies, spacingScale, textVariants } from '@/shared/theme';

import { ResendControl } from './ResendControl';

const CODE_LENGTH = 6;

type Props<Result> = {
  contact: string;
  resendAfterSeconds: number;
  submitLabel: string;
  verifyCode: (code: string) => Promise<Result>;
  onSuccess: (result: Result) => void;
};

/** Digits that are typed or pasted after a complete `previousCode` start a new code. */
function parseCode(text: string, previousCode: string): string {
  const digits = convertKannadaDigits(text).replace(/\D/g, '');
  const isAppended =
    previousCode.length === CODE_LENGTH && digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return digits.slice(isAppended ? CODE_LENGTH : 0).slice(0, CODE_LENGTH);
}

/** The body of a screen that takes the code sent to `contact`. The sixth digit submits it. */
export function CodeForm<Result>({
  contact,
  resendAfterSeconds,
  submitLabel,
  verifyCode,
  onSuccess,
}: Props<Result>): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: ({ code }: { code: string }) => verifyCode(code),
    onSuccess,
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { code: '' }, onSubmit });

  return (
    <>
      <ScrollContent>
        <Typography role="heading" variant="title">
          {t('auth.verify.title')}
        </Typography>
        <Typography color="secondaryText">
          {t('auth.verify.sentTo', { contact: formatContact(contact) })}
        </Typography>
        <form.AppField
          name="code"
          validators={{
            onDynamic: ({ value }) =>
              value.length === CODE_LENGTH ? undefined : t('auth.verify.codeIncomplete'),
          }}
        >
          {(field) => (
            <field.FormTextInput
              label={t('auth.verify.code')}
              autoFocus
              inputMode="numeric"
              autoComplete="one-time-code"
              style={styles.codeInput}
              onChangeText={(text) => {
                const code = parseCode(text, field.state.value);
                if (code === field.state.value) return;
                field.handleChange(code);
                if (code.length === CODE_LENGTH) void form.handleSubmit();
              }}
            />
          )}
        </form.AppField>
        <ResendControl
          contact={contact}
          resendAfterSeconds={resendAfterSeconds}
          onResent={() => form.reset()}
        />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={submitLabel} hasErrorSummary={false} />
      </form.AppForm>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    paddingVertical: spacingScale.lg,
    fontFamily: fontFamilies.latin.semibold,
    fontSize: textVariants.title.fontSize,
    letterSpacing: spacingScale.sm,
    textAlign: 'center',
  },
});
