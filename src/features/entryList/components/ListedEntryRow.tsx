import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ListedEntry } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { ListRow } from '@/shared/components/ListRow';
import { StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';

const NO_NUMBER_MARK = '–';

type Props = {
  entry: ListedEntry;
  hasNumberColumn: boolean;
  /** A confirmed entry then reads "Not yet" until its skater is checked in. */
  hasCheckInStarted: boolean;
};

export function ListedEntryRow({ entry, hasNumberColumn, hasCheckInStarted }: Props): ReactElement {
  const { t } = useTranslation();
  const { chestNumber } = entry;

  return (
    <ListRow
      title={entry.skaterName ?? t('common.removedSkater')}
      subtitle={entry.clubName}
      leading={
        hasNumberColumn && (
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
      trailing={<EntryStateChip entry={entry} hasCheckInStarted={hasCheckInStarted} />}
      onPress={() => router.push(`/entries/${entry.id}`)}
    />
  );
}

function EntryStateChip({ entry, hasCheckInStarted }: Omit<Props, 'hasNumberColumn'>): ReactElement {
  const { t } = useTranslation();
  if (entry.isCheckedIn) return <StatusChip icon={Check} color="success" label={t('entryList.checkedIn')} />;
  if (entry.status === 'confirmed' && hasCheckInStarted) return <StatusChip label={t('entryList.notYet')} />;
  return <EntryStatusChip status={entry.status} statusCause={entry.statusCause} />;
}

const styles = StyleSheet.create({ number: { minWidth: 44 } });
