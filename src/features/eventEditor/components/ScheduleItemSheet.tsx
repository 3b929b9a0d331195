import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { createLengthValidator } from '@/core/forms/validators';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { countDaysBetween } from '@/shared/formatting/dates';

import { getEventDay, type ScheduleItem } from '../eventFormValues';

type Props = {
  item: ScheduleItem;
  startDate: string;
  onSave: (item: ScheduleItem) => void;
  onClose: () => void;
};

export function ScheduleItemSheet({ item, startDate, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: { title: item.title, date: getEventDay(startDate, item.dayOffset), time: item.time },
    onSubmit: ({ value: { title, date, time } }) => {
      onSave({ dayOffset: countDaysBetween(startDate, date), time, title: title.trim() });
      onClose();
    },
  });

  return (
    <BottomSheet title={t('eventEditor.schedule.itemTitle')} onClose={onClose}>
      <ScrollContent>
        <form.AppField name="title" validators={{ onDynamic: createLengthValidator(2, 120) }}>
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.schedule.activity')}
              placeholder={t('eventEditor.schedule.activityPlaceholder')}
            />
          )}
        </form.AppField>
        <form.AppField name="date">
          {(field) => <field.FormDateInput label={t('eventEditor.schedule.day')} />}
        </form.AppField>
        <form.AppField name="time">
          {(field) => <field.FormDateInput mode="time" label={t('eventEditor.schedule.time')} />}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.done')} requiresConnection={false} hasErrorSummary={false} />
      </form.AppForm>
    </BottomSheet>
  );
}
