import { useStore } from '@tanstack/react-form';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { withForm } from '@/core/forms/useAppForm';
import { validateRequired } from '@/core/forms/validators';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';

import { type AudienceType, EMPTY_CIRCULAR_VALUES } from '../circularForm';
import { useAudienceOptions } from '../hooks/useAudienceOptions';

export const AudienceFields = withForm({
  defaultValues: EMPTY_CIRCULAR_VALUES,
  render: function AudienceFields({ form }): ReactElement {
    const { t } = useTranslation();
    const { districtOptions, eventOptions } = useAudienceOptions();
    const user = useCurrentUser();
    const isStateAdmin = hasAnyRole(user, ['state_admin']);
    const hasDistrictChoice =
      isStateAdmin || user.roleGrants.filter(({ role }) => role === 'district_official').length > 1;
    const audienceTypes: AudienceType[] = isStateAdmin
      ? ['state', 'district', 'event']
      : ['district', 'event'];
    const audienceType = useStore(form.store, (state) => state.values.audienceType);
    const getAudienceLabel = (value: AudienceType): string =>
      t(`circulars.form.audienceType.${value === 'district' && !hasDistrictChoice ? 'ownDistrict' : value}`);

    return (
      <>
        <form.AppField name="audienceType">
          {(field) => (
            <field.FormChoiceChips
              label={t('circulars.form.audience')}
              hint={t(`circulars.form.audienceHint.${audienceType}`)}
              options={audienceTypes.map((value) => ({ value, label: getAudienceLabel(value) }))}
            />
          )}
        </form.AppField>
        {audienceType === 'district' && hasDistrictChoice && (
          <form.AppField name="districtId" validators={{ onDynamic: validateRequired }}>
            {(field) => (
              <field.FormSelect label={t('common.level.district')} icon={MapPin} {...districtOptions} />
            )}
          </form.AppField>
        )}
        {audienceType === 'event' && (
          <form.AppField name="eventId" validators={{ onDynamic: validateRequired }}>
            {(field) => (
              <field.FormSelect label={t('circulars.form.event')} icon={Trophy} {...eventOptions} />
            )}
          </form.AppField>
        )}
      </>
    );
  },
});
