import type { ReactElement } from 'react';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { TitleField } from './TitleField';

type Props = { initialTitle: string; submitLabel: string; onSubmit: (title: string) => void };

export function TitleForm({ initialTitle, submitLabel, onSubmit }: Props): ReactElement {
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: { title: initialTitle },
    onSubmit: ({ value }) => onSubmit(value.title.trim()),
  });

  return (
    <>
      <ScrollContent>
        <TitleField form={form} fields={{ title: 'title' }} autoFocus />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={submitLabel} requiresConnection={false} hasErrorSummary={false} />
      </form.AppForm>
    </>
  );
}
