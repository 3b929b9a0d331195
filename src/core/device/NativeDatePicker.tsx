import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';

import type { DatePickerProps } from './services';

// Android's picker blocks dates before 1970 unless it has a minimum.
const DEFAULT_MINIMUM_DATE = '1900-01-01';

/** The system picker works in the phone's time zone, so values are parsed and formatted in that zone. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { title, mode, value, minimumDate = DEFAULT_MINIMUM_DATE, maximumDate, onConfirm, onClose } = props;
  const { t, i18n } = useTranslation();
  const [selection, setSelection] = useState(() =>
    parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-15T${value}`),
  );

  const confirmSelection = (date: Date): void => {
    onClose();
    onConfirm(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));
  };
  const pickerProps = {
    mode,
    value: selection,
    minimumDate: parseISO(minimumDate),
    maximumDate: maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined,
  };

  // Android's dialog returns to `value` whenever a callback changes, so a re-render must not replace them.
  const [androidCallbacks] = useState(() => ({
    onValueChange: (_event: unknown, date: Date) => confirmSelection(date),
    onDismiss: onClose,
  }));

  if (Platform.OS === 'android') return <DateTimePicker {...pickerProps} {...androidCallbacks} />;
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        {...pickerProps}
        display="spinner"
        themeVariant="dark"
        locale={`${i18n.language}-IN`}
        style={styles.picker}
        onValueChange={(_event, date) => setSelection(date)}
      />
      <ActionBar>
        <Button label={t('common.done')} onPress={() => confirmSelection(selection)} />
      </ActionBar>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
