import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry } from '@/core/api/types';
import { useFieldContext } from '@/core/forms/formContexts';
import { getSkaterName, useNextSkater } from '@/features/entries';
import { buildEntryFormPath } from '@/features/events';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { formatRupees } from '@/shared/formatting/numbers';

type Props = { entry: Entry; siblingEntries: Entry[]; isNextSkaterOffered: boolean };

/** Chooses who else the transfer pays for. The field's value holds the IDs of the entries that are left out. */
export function SiblingField({ entry, siblingEntries, isNextSkaterOffered }: Props): ReactElement | null {
  const { t } = useTranslation();
  const field = useFieldContext<string[]>();
  const nextSkater = useNextSkater(entry);
  const hasNextSkaterRow =
    isNextSkaterOffered &&
    nextSkater &&
    !siblingEntries.some(({ skaterId }) => skaterId === nextSkater.skaterId);
  if (siblingEntries.length === 0 && !hasNextSkaterRow) return null;

  const toggleEntry = (entryId: string): void =>
    field.handleChange((ids) =>
      ids.includes(entryId) ? ids.filter((id) => id !== entryId) : [...ids, entryId],
    );

  return (
    <ListGroup>
      {siblingEntries.map((sibling) => {
        const isIncluded = !field.state.value.includes(sibling.id);
        return (
          <ListRow
            key={sibling.id}
            role="checkbox"
            aria-checked={isIncluded}
            leading={<SelectionMark isSelected={isIncluded} />}
            title={getSkaterName(sibling)}
            subtitle={t('payments.transfer.siblingFee', { amount: formatRupees(sibling.feePaise) })}
            onPress={() => toggleEntry(sibling.id)}
          />
        );
      })}
      {hasNextSkaterRow && (
        <ListRow
          requiresConnection
          icon={UserRoundPlus}
          title={t('entries.enterNext', { name: nextSkater.fullName })}
          subtitle={t('payments.transfer.nextSkaterHint')}
          onPress={() =>
            router.replace(buildEntryFormPath({ eventId: entry.eventId, skaterId: nextSkater.skaterId }))
          }
        />
      )}
    </ListGroup>
  );
}
