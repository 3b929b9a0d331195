import { useStore } from '@tanstack/react-form';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useDistrictOptions } from '@/core/api/referenceQueries';
import { getLevelOptions } from '@/core/formatting/options';
import { withForm } from '@/core/forms/useAppForm';
import { createLengthValidator, validateRequired } from '@/core/forms/validators';
import { hasAnyRole, hasDistrictScope } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';

import { EMPTY_EVENT_VALUES } from '../eventFormValues';

export const DetailFields = withForm({
  defaultValues: EMPTY_EVENT_VALUES,
  render: function DetailFields({ form }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const isStateAdmin = hasAnyRole(user, ['state_admin']);
    const hasDistrictChoice =
      isStateAdmin || user.roleGrants.filter((grant) => grant.role === 'district_official').length > 1;
    const level = useStore(form.store, (state) => state.values.level);
    const { options, optionsQuery } = useDistrictOptions();

    return (
      <>
        <form.AppField name="title" validators={{ onDynamic: createLengthValidator(2, 120) }}>
          {(field) => <field.FormTextInput label={t('eventEditor.fields.title')} autoCapitalize="words" />}
        </form.AppField>
        {isStateAdmin && (
          <form.AppField name="level">
            {(field) => (
              <field.FormChoiceChips label={t('eventEditor.fields.level')} options={getLevelOptions()} />
            )}
          </form.AppField>
        )}
        {level === 'district' && hasDistrictChoice && (
          <form.AppField name="districtId" validators={{ onDynamic: validateRequired }}>
            {(field) => (
              <field.FormSelect
                label={t('eventEditor.fields.districtId')}
                options={options.filter(({ value }) => hasDistrictScope(user, value))}
                optionsQuery={optionsQuery}
              />
            )}
          </form.AppField>
        )}
        <form.AppField name="venue" validators={{ onDynamic: createLengthValidator(2, 200) }}>
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.fields.venue')}
              hint={t('eventEditor.form.venueHint')}
              icon={MapPin}
              autoCapitalize="words"
            />
          )}
        </form.AppField>
      </>
    );
  },
});
