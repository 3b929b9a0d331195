import type { DatePickerProps } from '@/core/device/services';
import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { spacingScale } from '@/shared/theme';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

export function BrowserDatePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(value);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollContent>
        <input
          aria-label={title}
          type={mode}
          value={selection}
          min={minimumDate}
          max={maximumDate}
          onChange={(event) => setSelection(event.target.value)}
          style={{ padding: spacingScale.md, font: '16px sans-serif', colorScheme: 'dark' }}
        />
      </ScrollContent>
      <ActionBar>
        <Button
          label={t('common.done')}
          disabled={!selection}
          onPress={() => {
            onClose();
            onConfirm(selection);
          }}
        />
      </ActionBar>
    </BottomSheet>
  );
}
