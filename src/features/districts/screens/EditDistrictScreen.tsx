import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/core/components/QueryContent';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useDistrictQuery } from '@/features/directory';
import { RoleHolderSection } from '@/features/people';
import { Screen } from '@/shared/components/Screen';
import { formatDistrictName } from '@/shared/formatting/text';

import { updateDistrict } from '../api';
import { DistrictActivation } from '../components/DistrictActivation';
import { type DistrictFields, DistrictForm } from '../components/DistrictForm';

/** A district official edits the contact details; a state admin edits everything. */
export function EditDistrictScreen(): ReactElement {
  const { t } = useTranslation();
  const { districtId } = useLocalSearchParams<{ districtId: string }>();
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  const query = useDistrictQuery(districtId);

  const saveDistrict = async (fields: DistrictFields): Promise<string> => {
    const { contactPhone, contactEmail } = fields;
    await updateDistrict(districtId, isStateAdmin ? fields : { contactPhone, contactEmail });
    return t('common.saved');
  };

  return (
    <Screen
      title={
        query.data ? formatDistrictName(query.data.name, query.data.kannadaName) : t('common.level.district')
      }
    >
      <QueryContent query={query} placeholder="form">
        {(district) => (
          <DistrictForm district={district} hasNameFields={isStateAdmin} saveDistrict={saveDistrict}>
            {isStateAdmin && district.active && (
              <RoleHolderSection staffRole={{ role: 'district_official', districtId }} />
            )}
            {isStateAdmin && <DistrictActivation district={district} />}
          </DistrictForm>
        )}
      </QueryContent>
    </Screen>
  );
}
