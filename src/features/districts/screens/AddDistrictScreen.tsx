import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordCreation } from '@/core/api/useRecordCreation';
import { Screen } from '@/shared/components/Screen';

import { createDistrict } from '../api';
import { type DistrictFields, DistrictForm } from '../components/DistrictForm';

export function AddDistrictScreen(): ReactElement {
  const { t } = useTranslation();
  const createRecord = useRecordCreation();

  const addDistrict = async (fields: DistrictFields): Promise<string> => {
    const { wasAlreadySaved } = await createRecord((id) => createDistrict({ ...fields, id }));
    return wasAlreadySaved ? t('common.alreadySaved') : t('districts.added', { name: fields.name });
  };

  return (
    <Screen title={t('districts.add')}>
      <DistrictForm hasNameFields saveDistrict={addDistrict} />
    </Screen>
  );
}
