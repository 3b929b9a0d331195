import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistrictOptions } from '@/core/api/referenceQueries';
import type { StaffRole, User } from '@/core/api/types';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateRequired } from '@/core/forms/validators';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { type Grantee, grantRole } from '../api';
import { GrantedClubField } from '../components/GrantedClubField';
import { GranteeField } from '../components/GranteeField';
import { StaffRoleField } from '../components/StaffRoleField';
import { formatPersonName } from '../personNames';
import { isStaffRoleName, type StaffRoleName } from '../roleGrants';

type GrantValues = {
  /** Named after the request field, so that the server's error appears beside it. */
  contact: Grantee | null;
  role: StaffRoleName;
  clubId: string;
  districtId: string;
};

type Params = { userId?: string; role?: string; clubId?: string; districtId?: string };

function buildStaffRole({ role, clubId, districtId }: GrantValues): StaffRole {
  if (role === 'club_admin') return { role, clubId };
  return role === 'district_official' ? { role, districtId } : { role };
}

function submitGrant(values: GrantValues): Promise<User> {
  const { contact: grantee } = values;
  if (!grantee) throw new Error('submitGrant was called with contact=null');
  return grantRole(grantee, buildStaffRole(values));
}

/** The route's parameters preselect the fields. */
export function GrantRoleScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId, role, clubId = '', districtId = '' } = useLocalSearchParams<Params>();
  const districtOptions = useDistrictOptions();
  const defaultValues: GrantValues = {
    contact: userId ? { userId } : null,
    role: isStaffRoleName(role) ? role : 'club_admin',
    clubId,
    districtId,
  };
  const onSubmit = useFormSubmission({
    mutationFn: submitGrant,
    onSuccess: (person) => {
      showToast(t('people.grant.done', { name: formatPersonName(person) }));
      navigateBack();
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues, onSubmit });

  return (
    <Screen title={t('people.grant.title')}>
      <ScrollContent>
        <form.AppField
          name="contact"
          validators={{ onDynamic: ({ value }) => (value ? undefined : t('common.form.required')) }}
        >
          {() => <GranteeField />}
        </form.AppField>
        <form.AppField name="role">{() => <StaffRoleField />}</form.AppField>
        <form.Subscribe selector={(state) => state.values.role}>
          {(selectedRole) => (
            <>
              {selectedRole === 'club_admin' && (
                <form.AppField name="clubId" validators={{ onDynamic: validateRequired }}>
                  {() => <GrantedClubField />}
                </form.AppField>
              )}
              {selectedRole === 'district_official' && (
                <form.AppField name="districtId" validators={{ onDynamic: validateRequired }}>
                  {(field) => (
                    <field.FormSelect label={t('common.level.district')} icon={MapPin} {...districtOptions} />
                  )}
                </form.AppField>
              )}
            </>
          )}
        </form.Subscribe>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('people.grant.submit')} />
        <form.UnsavedChangesGuard />
      </form.AppForm>
    </Screen>
  );
}
