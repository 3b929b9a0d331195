import Cake from 'lucide-react-native/icons/cake';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CheckInEntry, CheckInList, CheckInListRow } from '@/core/api/types';
import { formatDobRange, getCategoryName } from '@/core/formatting/categories';
import { Avatar } from '@/shared/components/Avatar';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';
import { formatFullDate } from '@/shared/formatting/dates';
import { spacingScale } from '@/shared/theme';

type Props = {
  row: CheckInListRow;
  /** Adds the photo and the dates of birth, which the saved list does not hold. */
  entry: CheckInEntry | undefined;
  list: Pick<CheckInList, 'categories'>;
};

export function AgeCheckCard({ row, entry, list }: Props): ReactElement {
  const { t } = useTranslation();
  const skaterName = row.skaterName ?? t('common.removedSkater');
  const categories = entry
    ? entry.categories.map((category) => ({ ...category, dobRange: formatDobRange(category) }))
    : list.categories
        .filter(({ code }) => row.categoryCodes.includes(code))
        .map((category) => ({ ...category, dobRange: null }));

  return (
    <ListGroup>
      <View style={styles.identity}>
        <View style={styles.photoRow}>
          <Avatar name={skaterName} photoUrl={entry?.thumbnailUrl} size={88} />
          {row.chestNumber === null ? (
            <Typography variant="small" color="secondaryText" align="right" style={styles.chestNumber}>
              {t('entryList.noChestNumber')}
            </Typography>
          ) : (
            <View accessible style={styles.chestNumber}>
              <Typography variant="caption" color="secondaryText">
                {t('checkIn.chestNumber')}
              </Typography>
              <Typography variant="display" color="accent">
                {row.chestNumber}
              </Typography>
            </View>
          )}
        </View>
        <View>
          <Typography variant="heading">{skaterName}</Typography>
          <Typography variant="small" color="secondaryText">
            {row.clubName}
          </Typography>
        </View>
      </View>
      {entry?.dob && entry.age !== null && (
        <ListRow
          icon={Cake}
          title={t('checkIn.born', { date: formatFullDate(entry.dob) })}
          subtitle={t('checkIn.competitionAge', { age: entry.age })}
        />
      )}
      {categories.map((category) => (
        <ListRow
          key={category.code}
          icon={Flag}
          title={getCategoryName(category)}
          subtitle={category.dobRange}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacingScale.sm, padding: spacingScale.lg },
  photoRow: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.lg },
  chestNumber: { flex: 1, alignItems: 'flex-end' },
});
