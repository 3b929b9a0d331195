import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type DatePickerProps, getServices } from '@/core/device/services';
import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { formatShortDate, getAssociationDate } from '@/shared/formatting/dates';

type Props = Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> & {
  name: 'fromDate' | 'toDate';
  value: string | undefined;
  onChange: (date: string | undefined) => void;
};

/** Like `FilterChip`: it opens the date picker while unset, and a tap clears a set date. */
export function DateFilterChip({
  name,
  value,
  minimumDate,
  maximumDate = getAssociationDate(),
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = getServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = value ? t(`audit.${name}.value`, { date: formatShortDate(value) }) : t(`audit.${name}.label`);

  return (
    <>
      <ChoiceChip
        role="button"
        isSelected={value !== undefined}
        label={label}
        aria-label={t(value ? 'common.clearFilter' : 'common.filterBy', { filter: label })}
        trailingIcon={value ? X : ChevronDown}
        onPress={() => (value ? onChange(undefined) : setIsPickerOpen(true))}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          mode="date"
          value={maximumDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
