import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EntrySummary, ListedEntry } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { getCategoryName } from '@/core/formatting/categories';
import { ListRow } from '@/shared/components/ListRow';
import { StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';

const NO_NUMBER_MARK = '–';

type Props = { entry: ListedEntry; summary: EntrySummary };

export function ListedEntryRow({ entry, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const { chestNumber } = entry;
  const [category] = summary.categories.filter(({ code }) => entry.categoryCodes.includes(code));
  const categorySummary =
    category && entry.categoryCodes.length === 1
      ? getCategoryName(category)
      : t('approvals.entries.categoryCount', { count: entry.categoryCodes.length });

  return (
    <ListRow
      title={entry.skaterName ?? t('common.removedSkater')}
      subtitle={summary.clubs.length > 1 ? entry.clubName : categorySummary}
      leading={
        summary.hasChestNumbers && (
          <Typography
            variant="heading"
            weight="serif"
            color={entry.status === 'confirmed' ? 'text' : 'secondaryText'}
            accessibilityLabel={
              chestNumber === null ? undefined : t('entryList.chestNumber', { chestNumber })
            }
            style={styles.number}
          >
            {chestNumber ?? NO_NUMBER_MARK}
          </Typography>
        )
      }
      trailing={<EntryStateChip entry={entry} summary={summary} />}
      onPress={() => router.push(`/entries/${entry.id}`)}
    />
  );
}

function EntryStateChip({ entry, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const hasCheckInStarted = summary.checkedInCount > 0;
  if (entry.isCheckedIn) return <StatusChip icon={Check} color="success" label={t('entryList.checkedIn')} />;
  if (entry.status === 'confirmed' && hasCheckInStarted) return <StatusChip label={t('entryList.notYet')} />;
  return <EntryStatusChip status={entry.status} statusCause={entry.statusCause} />;
}

const styles = StyleSheet.create({ number: { minWidth: 48 } });
