import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ignoreRefusal } from '@/core/api/ApiError';
import type { SkaterDetail } from '@/core/api/types';
import { useRecordUpdate } from '@/core/api/useRecordUpdate';
import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { Screen } from '@/shared/components/Screen';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { requestMembership, updateSkater, useSkaterQuery } from '../api';
import { SkaterForm } from '../components/SkaterForm';
import { savePhoto } from '../savePhoto';
import { buildSkaterBody, buildStoredSkaterValues, type SkaterFormValues } from '../skaterFormValues';

export function EditSkaterScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const query = useSkaterQuery(skaterId);

  return (
    <Screen title={t('skaters.form.editTitle')}>
      <FormQueryContent query={query}>{(skater) => <EditSkaterForm skater={skater} />}</FormQueryContent>
    </Screen>
  );
}

function EditSkaterForm({ skater }: { skater: SkaterDetail }): ReactElement {
  const { t } = useTranslation();
  const [initialValues] = useState(() => buildStoredSkaterValues(skater));
  const saveChanges = useRecordUpdate(buildSkaterBody(initialValues), (changes) =>
    updateSkater(skater.id, changes),
  );

  const onSubmit = useFormSubmission({
    mutationFn: async (values: SkaterFormValues) => {
      await saveChanges(buildSkaterBody(values));
      const { clubId } = values;
      // The server stores the rejecting club as the skater's, so choosing it again changes no field.
      if (clubId && !initialValues.clubId && clubId === skater.clubId) {
        await ignoreRefusal(requestMembership({ skaterId: skater.id, clubId }), 'membership_exists');
      }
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
