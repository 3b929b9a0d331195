import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CheckInListRow } from '@/core/api/types';
import { EntrantRow } from '@/features/entryList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroupCell } from '@/shared/components/ListGroup';
import { SearchField } from '@/shared/components/SearchField';
import { useRefreshControl } from '@/shared/hooks/useRefreshControl';
import { spacingScale } from '@/shared/theme';

import { searchEntries } from '../searchEntries';

type Props = {
  entries: CheckInListRow[];
  onSelect: (entryId: string) => void;
  onRefresh: () => Promise<unknown>;
};

/** Searches on the phone, so that it works the same with a slow connection or none. */
export function EntrySearch({ entries, onSelect, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useDeferredValue(text.trim());
  const matches = useMemo(() => searchEntries(entries, search), [entries, search]);
  const hasChestNumbers = entries.some(({ chestNumber }) => chestNumber !== null);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <>
      <SearchField autoFocus placeholder={t('entryList.skaterSearchPlaceholder')} onChangeText={setText} />
      <FlashList
        // A new search starts at the first row.
        key={search}
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupCell isFirst={index === 0} isLast={index === matches.length - 1}>
            <EntrantRow
              entry={item}
              subtitle={item.clubName}
              hasChestNumbers={hasChestNumbers}
              hasCheckInStarted
              onOpen={onSelect}
            />
          </ListGroupCell>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyListMessage
            icon={search ? SearchX : Ticket}
            title={t(search ? 'common.noMatches.title' : 'entryList.empty.title')}
            message={search ? t('common.noMatches.message', { search }) : t('entryList.empty.message')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.xs,
    paddingBottom: spacingScale.lg,
  },
});
