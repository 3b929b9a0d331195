import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SkaterDetail } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { updateSkater, useSkaterQuery } from '../api';
import { SkaterForm } from '../components/SkaterForm';
import { savePhoto } from '../savePhoto';
import { buildSkaterBody, buildStoredSkaterValues, type SkaterFormValues } from '../skaterFormValues';

export function EditSkaterScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const query = useSkaterQuery(skaterId);

  return (
    <Screen title={t('skaters.form.editTitle')}>
      <QueryContent query={query} placeholder="form">
        {(skater) => <EditSkaterForm skater={skater} />}
      </QueryContent>
    </Screen>
  );
}

function EditSkaterForm({ skater }: { skater: SkaterDetail }): ReactElement {
  const { t } = useTranslation();
  const [initialValues] = useState(() => buildStoredSkaterValues(skater));

  const onSubmit = useFormSubmission({
    mutationFn: async (values: SkaterFormValues) => {
      // An unchanged clubId is left out: it would ask to rejoin a club that removed the skater during the edit.
      const clubId = values.clubId === initialValues.clubId ? undefined : values.clubId;
      await updateSkater(skater.id, { ...buildSkaterBody(values), clubId });
      return savePhoto(skater.id, values.photo, initialValues.photo);
    },
    onSuccess: (isPhotoSaved) => {
      if (isPhotoSaved) showToast(t('common.saved'));
      else showToast(t('skaters.photo.notSaved'), 'danger');
      navigateBack();
    },
  });

  return <SkaterForm initialValues={initialValues} storedSkater={skater} onSubmit={onSubmit} />;
}
