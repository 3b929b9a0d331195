import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateInput } from '@/core/forms/FormDateInput';
import { getAssociationDate } from '@/shared/formatting/dates';

// The date picker opens near a typical date of birth, not at today.
const TYPICAL_AGES = { child: 10, adult: 25 };

/** Use it inside `form.AppField`. */
export function DobInput({ hint, isAdult = false }: { hint: string; isAdult?: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = getAssociationDate();
  const typicalBirthYear = Number(today.slice(0, 4)) - TYPICAL_AGES[isAdult ? 'adult' : 'child'];

  return (
    <FormDateInput
      label={t('skaters.form.dob')}
      hint={hint}
      maximumDate={today}
      initialValue={`${typicalBirthYear}-01-01`}
    />
  );
}
