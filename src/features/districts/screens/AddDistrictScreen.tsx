import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordCreation } from '@/core/api/useRecordCreation';
import { Screen } from '@/shared/components/Screen';

import { createDistrict, updateDistrict } from '../api';
import { DistrictForm } from '../components/DistrictForm';
import { buildDistrictValues, type DistrictBody } from '../districtValues';

export function AddDistrictScreen(): ReactElement {
  const { t } = useTranslation();
  const storeDistrict = useRecordCreation<DistrictBody>({
    createRecord: createDistrict,
    updateRecord: updateDistrict,
  });

  const addDistrict = async (body: DistrictBody): Promise<string> => {
    await storeDistrict(body);
    return t('districts.added', { name: body.name });
  };

  return (
    <Screen title={t('districts.add')}>
      <DistrictForm initialValues={buildDistrictValues()} hasNameFields saveDistrict={addDistrict} />
    </Screen>
  );
}
