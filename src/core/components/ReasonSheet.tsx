import { useStore } from '@tanstack/react-form';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { spacingScale } from '@/shared/theme';

import { FORM_OPTIONS, useAppForm } from '../forms/useAppForm';
import { useFormSubmission } from '../forms/useFormSubmission';
import { validateReason } from '../forms/validators';

type FormProps<Result> = {
  /** The consequences, and who will read the reason. */
  message: string;
  confirmLabel: string;
  commonReasons?: string[];
  mutationFn: (reason: string) => Promise<Result>;
  /** Called after the sheet has closed itself. */
  onSuccess?: (result: Result) => void;
  onClose: () => void;
  /** Details below the message. */
  children?: ReactNode;
};

/** Confirms a rejection, removal, suspension or cancellation, each of which needs a reason. */
export function ReasonSheet<Result>({
  title,
  ...formProps
}: FormProps<Result> & { title: string }): ReactElement {
  return (
    <BottomSheet title={title} onClose={formProps.onClose}>
      <ReasonForm {...formProps} />
    </BottomSheet>
  );
}

/** The body of a `ReasonSheet`, for a sheet that is already open. */
export function ReasonForm<Result>(props: FormProps<Result>): ReactElement {
  const { message, confirmLabel, commonReasons = [], mutationFn, onSuccess, onClose, children } = props;
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: ({ reason }: { reason: string }) => mutationFn(reason),
    onSuccess: (result) => {
      onClose();
      onSuccess?.(result);
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { reason: '' }, onSubmit });
  const hasError = useStore(form.store, (state) => !state.isFieldsValid);

  return (
    <>
      <ScrollContent isPinnedToEnd={hasError}>
        <Typography color="secondaryText">{message}</Typography>
        {children}
        <form.AppField name="reason" validators={{ onDynamic: validateReason }}>
          {(field) => (
            <>
              {commonReasons.length > 0 && (
                <View style={styles.commonReasons}>
                  {commonReasons.map((reason) => (
                    <ChoiceChip
                      key={reason}
                      label={reason}
                      isSelected={reason === field.state.value}
                      onPress={() => field.handleChange(reason)}
                    />
                  ))}
                </View>
              )}
              <field.FormTextInput label={t('common.form.reason')} multiline />
            </>
          )}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={confirmLabel} variant="destructive" hasErrorSummary={false} />
      </form.AppForm>
    </>
  );
}

const styles = StyleSheet.create({
  commonReasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacingScale.sm },
});
