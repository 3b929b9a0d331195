import { useStore } from '@tanstack/react-form';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySummary } from '@/core/api/types';
import { createIntegerValidator, parseInteger } from '@/core/forms/integerFields';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { showToast } from '@/shared/state/toastStore';

import { assignChestNumbers } from '../api';

const validateStartNumber = createIntegerValidator(1, 99_999);

type Props = { eventId: string; summary: EntrySummary; onClose: () => void };

export function ChestNumberSheet({ eventId, summary: { countsByStatus }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: ({ startNumber }: { startNumber: string }) =>
      assignChestNumbers(eventId, parseInteger(startNumber)),
    onSuccess: (range) => {
      onClose();
      showToast(
        t('entryList.numbers.assigned', { ...range, count: range.lastNumber - range.firstNumber + 1 }),
      );
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { startNumber: '1' }, onSubmit });
  const firstNumber = useStore(form.store, (state) => parseInteger(state.values.startNumber));
  const actionLabel = firstNumber
    ? t('entryList.numbers.actionWithRange', {
        count: countsByStatus.confirmed,
        firstNumber,
        lastNumber: firstNumber + countsByStatus.confirmed - 1,
      })
    : t('entryList.numbers.action');

  return (
    <BottomSheet title={t('entryList.numbers.title')} onClose={onClose}>
      <ScrollContent>
        <Typography color="secondaryText">{t('entryList.numbers.message')}</Typography>
        <form.AppField name="startNumber" validators={{ onDynamic: validateStartNumber }}>
          {(field) => (
            <field.FormTextInput
              label={t('entryList.numbers.startNumber')}
              inputMode="numeric"
              maxLength={5}
              selectTextOnFocus
            />
          )}
        </form.AppField>
        {countsByStatus.pending_club > 0 && (
          <InlineAlert
            tone="accent"
            icon={Hourglass}
            message={t('entryList.numbers.undecided', { count: countsByStatus.pending_club })}
          />
        )}
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar
          label={actionLabel}
          hint={t('entryList.numbers.irreversible')}
          hasErrorSummary={false}
        />
      </form.AppForm>
    </BottomSheet>
  );
}
