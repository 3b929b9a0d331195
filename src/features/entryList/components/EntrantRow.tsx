import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CheckInListRow, ListedEntry } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { IdentityChangeLabel } from '@/features/skaters';
import { ListRow } from '@/shared/components/ListRow';
import { StatusChip } from '@/shared/components/StatusChip';
import { Typography } from '@/shared/components/Typography';

const NO_NUMBER_MARK = '–';

type Props = {
  entry: CheckInListRow & Partial<Pick<ListedEntry, 'statusCause' | 'hasIdentityChange' | 'paymentState'>>;
  subtitle: string;
  hasChestNumbers: boolean;
  hasCheckInStarted: boolean;
  onOpen: (entryId: string) => void;
};

/** A row of the entry list or of the check-in search. Memoized, because each check-in updates both lists. */
export const EntrantRow = memo(function EntrantRow(props: Props): ReactElement {
  const { entry, subtitle, hasChestNumbers, hasCheckInStarted, onOpen } = props;
  const { t } = useTranslation();

  return (
    <ListRow
      title={entry.skaterName ?? t('common.removedSkater')}
      subtitle={subtitle}
      leading={hasChestNumbers && <ChestNumber entry={entry} />}
      trailing={<EntrantStatusChip entry={entry} hasCheckInStarted={hasCheckInStarted} />}
      onPress={() => onOpen(entry.id)}
    >
      {entry.hasIdentityChange && <IdentityChangeLabel />}
    </ListRow>
  );
});

function ChestNumber({ entry: { chestNumber, status } }: Pick<Props, 'entry'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Typography
      variant="heading"
      weight="serif"
      color={status === 'confirmed' ? 'text' : 'secondaryText'}
      accessibilityLabel={
        chestNumber === null ? t('entryList.noChestNumber') : t('entryList.chestNumber', { chestNumber })
      }
      style={styles.chestNumber}
    >
      {chestNumber ?? NO_NUMBER_MARK}
    </Typography>
  );
}

function EntrantStatusChip({
  entry,
  hasCheckInStarted,
}: Pick<Props, 'entry' | 'hasCheckInStarted'>): ReactElement {
  const { t } = useTranslation();
  if (entry.status !== 'confirmed' || !(entry.isCheckedIn || hasCheckInStarted)) {
    return <EntryStatusChip {...entry} />;
  }
  return entry.isCheckedIn ? (
    <StatusChip icon={Check} color="success" label={t('entryList.checkedIn')} />
  ) : (
    <StatusChip label={t('entryList.notYet')} />
  );
}

const styles = StyleSheet.create({ chestNumber: { minWidth: 48 } });
