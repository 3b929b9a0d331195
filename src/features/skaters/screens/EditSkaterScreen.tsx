import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/core/api/apiClient';
import { useDistrictOptions } from '@/core/api/referenceQueries';
import type { SkaterDetail } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import type { Option } from '@/shared/components/OptionSheet';
import { Screen } from '@/shared/components/Screen';
import { formatDistrictName } from '@/shared/formatting/text';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { SkaterForm } from '../components/SkaterForm';
import { useSkaterQuery } from '../hooks/skaterQueries';
import { savePhoto } from '../savePhoto';
import { buildSkaterBody, buildStoredSkaterValues, type SkaterFormValues } from '../skaterFormValues';

export function EditSkaterScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const query = useSkaterQuery(skaterId);
  const districtOptions = useDistrictOptions();

  return (
    <Screen title={t('skaters.form.editTitle')}>
      <QueryContent query={query} placeholder="form">
        {(skater) => <EditSkaterForm skater={skater} districtOptions={districtOptions} />}
      </QueryContent>
    </Screen>
  );
}

type FormProps = { skater: SkaterDetail; districtOptions: Option<string>[] };

function EditSkaterForm({ skater, districtOptions }: FormProps): ReactElement {
  const { t } = useTranslation();
  const [initialValues] = useState(() => buildStoredSkaterValues(skater));

  const onSubmit = useFormSubmission({
    mutationFn: async (values: SkaterFormValues) => {
      // An unchanged clubId is left out: it would ask to rejoin a club that removed the skater during the edit.
      const clubId = values.clubId === initialValues.clubId ? undefined : values.clubId;
      await callApi((apiClient) =>
        apiClient.PATCH('/skaters/{skaterId}', {
          params: { path: { skaterId: skater.id } },
          body: { ...buildSkaterBody(values), clubId },
        }),
      );
      return savePhoto(skater.id, values.photo, initialValues.photo);
    },
    onSuccess: (isPhotoSaved) => {
      if (isPhotoSaved) showToast(t('common.saved'));
      else showToast(t('skaters.photo.notSaved'), 'danger');
      navigateBack();
    },
  });

  return (
    <SkaterForm
      initialValues={initialValues}
      districtOptions={addStoredDistrict(districtOptions, skater)}
      storedSkater={skater}
      onSubmit={onSubmit}
    />
  );
}

/** A skater keeps a district that was deactivated, although `options` holds the active ones only. */
function addStoredDistrict(options: Option<string>[], skater: SkaterDetail): Option<string>[] {
  if (options.some((option) => option.value === skater.districtId)) return options;
  return [
    { value: skater.districtId, label: formatDistrictName(skater.districtName, skater.districtKannadaName) },
    ...options,
  ];
}
