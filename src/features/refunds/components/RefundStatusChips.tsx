import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { spacingScale } from '@/shared/theme';

import type { RefundListStatus } from '../api';

const STATUSES: RefundListStatus[] = ['due', 'refunded'];

type Props = { value: RefundListStatus; onChange: (status: RefundListStatus) => void };

/** Rendered above a `RefundList`; includes its horizontal margins. */
export function RefundStatusChips({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chips}>
      {STATUSES.map((status) => (
        <ChoiceChip
          key={status}
          role="button"
          label={t(`refunds.statuses.${status}`)}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: spacingScale.xs,
  },
});
