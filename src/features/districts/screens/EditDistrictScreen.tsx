import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { District } from '@/core/api/types';
import { useRecordUpdate } from '@/core/api/useRecordUpdate';
import { StaffActionsRow } from '@/core/components/StaffActionsRow';
import { FormQueryContent } from '@/core/forms/FormQueryContent';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useDistrictQuery } from '@/features/directory';
import { RoleHolderSection } from '@/features/people';
import { Screen } from '@/shared/components/Screen';
import { formatDistrictName } from '@/shared/formatting/text';

import { updateDistrict } from '../api';
import { DistrictActivation } from '../components/DistrictActivation';
import { DistrictForm } from '../components/DistrictForm';
import { buildDistrictBody, buildDistrictValues, type DistrictBody } from '../districtValues';

/** A district official edits the contact details; a state admin edits everything. */
export function EditDistrictScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId } = useLocalSearchParams<{ districtId: string }>();
  const query = useDistrictQuery(districtId);

  return (
    <Screen
      title={
        query.data ? formatDistrictName(query.data.name, query.data.kannadaName) : t('common.level.district')
      }
    >
      <FormQueryContent query={query}>
        {(district) => <EditDistrictForm district={district} />}
      </FormQueryContent>
    </Screen>
  );
}

function EditDistrictForm({ district }: { district: District }): ReactElement {
  const { t } = useTranslation();
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  const initialValues = buildDistrictValues(district);
  const saveChanges = useRecordUpdate(buildDistrictBody(initialValues), (changes) =>
    updateDistrict(district.id, changes),
  );

  const saveDistrict = async (body: DistrictBody): Promise<string> => {
    await saveChanges(body);
    return t('common.saved');
  };

  return (
    <DistrictForm initialValues={initialValues} hasNameFields={isStateAdmin} saveDistrict={saveDistrict}>
      {isStateAdmin && district.active && (
        <RoleHolderSection staffRole={{ role: 'district_official', districtId: district.id }} />
      )}
      <StaffActionsRow recordId={district.id} />
      {isStateAdmin && <DistrictActivation district={district} />}
    </DistrictForm>
  );
}
