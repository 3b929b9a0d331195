import { useStore } from '@tanstack/react-form';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/shared/components/IconText';
import { Typography } from '@/shared/components/Typography';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { useFieldContext } from './formContexts';
import { useFirstErrorScroll } from './useFirstErrorScroll';

export type FormFieldProps = { label: string; hint?: string; isOptional?: boolean };

export function useFieldError(): string | undefined {
  return useStore(useFieldContext().store, (state) => state.meta.errors[0] as string | undefined);
}

/** The label, hint and error around an input. Use it inside `form.AppField`. */
export function FormField({
  label,
  hint,
  isOptional,
  children,
}: Partial<FormFieldProps> & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const errorMessage = useFieldError();
  const viewRef = useFirstErrorScroll();
  useAnnouncement(errorMessage && label ? `${label}. ${errorMessage}` : errorMessage);

  return (
    <View ref={viewRef} style={styles.field}>
      {label ? (
        <Typography variant="small" weight="semibold">
          {isOptional ? t('common.optionalLabel', { label }) : label}
        </Typography>
      ) : null}
      {children}
      {errorMessage ? (
        <View role="alert">
          <IconText icon={CircleAlert} color="danger" text={errorMessage} />
        </View>
      ) : null}
      {hint && !errorMessage ? (
        <Typography variant="small" color="secondaryText">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
