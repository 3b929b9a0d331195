import { useStore } from '@tanstack/react-form';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDistrictOptions } from '@/core/api/referenceQueries';
import type { Skater } from '@/core/api/types';
import { getDisciplineOptions } from '@/core/formatting/options';
import { withForm } from '@/core/forms/useAppForm';
import { validateRequired } from '@/core/forms/validators';
import type { Option } from '@/shared/components/OptionSheet';
import { formatDistrictName } from '@/shared/formatting/text';

import { ClubField } from './ClubField';
import { EMPTY_VALUES } from '../skaterFormValues';

export const SkatingFields = withForm({
  defaultValues: EMPTY_VALUES,
  props: {} as { storedSkater?: Skater },
  render: function SkatingFields({ form, storedSkater }): ReactElement {
    const { t } = useTranslation();
    const { options, optionsQuery } = useDistrictOptions();
    const districtId = useStore(form.store, (state) => state.values.districtId);
    const clubName = useStore(form.store, (state) => state.values.clubName);

    return (
      <>
        <form.AppField
          name="disciplines"
          validators={{
            onDynamic: ({ value }) => (value.length > 0 ? undefined : t('skaters.form.disciplinesRequired')),
          }}
        >
          {(field) => (
            <field.FormMultiChoiceChips
              label={t('skaters.form.disciplines')}
              options={getDisciplineOptions()}
            />
          )}
        </form.AppField>
        <form.AppField name="districtId" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormSelect
              label={t('skaters.form.district')}
              icon={MapPin}
              options={addStoredDistrict(options, storedSkater)}
              optionsQuery={optionsQuery}
            />
          )}
        </form.AppField>
        <form.AppField name="clubId">
          {() => (
            <ClubField
              clubName={clubName}
              districtId={districtId}
              storedSkater={storedSkater}
              onClubNameChange={(name) => form.setFieldValue('clubName', name)}
            />
          )}
        </form.AppField>
      </>
    );
  },
});

/** A skater keeps a district that was deactivated, although `options` holds the active ones only. */
function addStoredDistrict(options: Option<string>[], skater: Skater | undefined): Option<string>[] {
  if (!skater || options.some((option) => option.value === skater.districtId)) return options;
  return [
    { value: skater.districtId, label: formatDistrictName(skater.districtName, skater.districtKannadaName) },
    ...options,
  ];
}
