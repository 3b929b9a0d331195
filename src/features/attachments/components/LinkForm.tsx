import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { parseLink } from '../parseLink';
import { TitleField } from './TitleField';

type Props = { onAdd: (attachment: Attachment) => void };

export function LinkForm({ onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    ...FORM_OPTIONS,
    defaultValues: { url: '', title: '' },
    onSubmit: ({ value }) => {
      const link = parseLink(value.url);
      if (link) onAdd({ ...link, name: value.title.trim() });
    },
  });

  return (
    <>
      <ScrollContent>
        <form.AppField
          name="url"
          validators={{
            onDynamic: ({ value }) => (parseLink(value) ? undefined : t('attachments.link.invalid')),
          }}
        >
          {(field) => (
            <field.FormTextInput
              label={t('attachments.link.address')}
              icon={Link}
              placeholder="https://"
              autoFocus
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <TitleField form={form} fields={{ title: 'title' }} />
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar
          label={t('attachments.link.submit')}
          requiresConnection={false}
          hasErrorSummary={false}
        />
      </form.AppForm>
    </>
  );
}
