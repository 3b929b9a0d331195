import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EntrySummary } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { getCategoryName } from '@/core/formatting/categories';
import { Card } from '@/shared/components/Card';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { ChipRow } from '@/shared/components/StatusChip';
import { Touchable } from '@/shared/components/Touchable';
import { Typography } from '@/shared/components/Typography';
import { formatCount } from '@/shared/formatting/numbers';
import { MIN_TOUCH_SIZE, spacingScale } from '@/shared/theme';

type Props = { categories: EntrySummary['categories']; onSelect: (categoryCode: string) => void };

/** A horizontal bar chart. The longest bar fills the width. */
export function CategoryChart({ categories, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const maxCount = Math.max(
    ...categories.map((category) => category.confirmedCount + category.undecidedCount),
  );

  return (
    <Card style={styles.chart}>
      <ChipRow>
        <EntryStatusChip status="confirmed" />
        <EntryStatusChip status="pending_club" />
      </ChipRow>
      {categories.map(({ confirmedCount, undecidedCount, ...category }) => {
        const name = getCategoryName(category);
        const entryCount = confirmedCount + undecidedCount;
        return (
          <Touchable
            key={category.code}
            aria-label={t('entryList.summary.categoryLabel', { name, confirmedCount, undecidedCount })}
            onPress={() => onSelect(category.code)}
            style={styles.row}
          >
            <View style={styles.labels}>
              <Typography variant="small" style={styles.name}>
                {name}
              </Typography>
              <Typography variant="small" weight="semibold">
                {formatCount(entryCount)}
              </Typography>
            </View>
            <ProportionBar
              segments={[
                { count: confirmedCount, color: 'success' },
                { count: undecidedCount, color: 'accent' },
                { count: maxCount - entryCount },
              ]}
            />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 0 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    gap: spacingScale.xs,
    paddingTop: spacingScale.sm,
  },
  labels: { flexDirection: 'row', gap: spacingScale.md },
  name: { flex: 1 },
});
