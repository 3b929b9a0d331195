import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SectionHeading } from '@/shared/components/SectionHeading';

import type { SelectionStore } from './selectionStore';

type Props<Row> = {
  title: string;
  isInSection: (row: Row) => boolean;
  /** The section's rows on all pages, when known. */
  rowCount: number | undefined;
  hasSearch: boolean;
  selectionStore: SelectionStore<Row>;
  /** Loads all of the section's rows, including those that the list has not loaded. */
  listRows: () => Promise<Row[]>;
};

/** The heading of a section of `SelectableRow`s, which selects or deselects them all. */
export function SelectionHeading<Row>(props: Props<Row>): ReactElement {
  const { title, isInSection, rowCount, hasSearch, selectionStore, listRows } = props;
  const { t } = useTranslation();
  const { selectRows, deselectRows } = selectionStore.getState();
  const selectedCount = useStore(
    selectionStore,
    (state) => [...state.rowsById.values()].filter(isInSection).length,
  );
  const selection = useMutation({ mutationFn: listRows, onSuccess: selectRows });

  if (selection.isPending)
    return <SectionHeading title={title} action={{ label: t('approvals.selecting') }} />;

  // During a search, selectedCount can include rows that rowCount does not.
  const isFullySelected = !hasSearch && rowCount !== undefined && selectedCount >= rowCount;
  const selectLabel =
    rowCount === undefined ? t('approvals.selectAll') : t('approvals.selectAllCounted', { count: rowCount });
  return (
    <SectionHeading
      title={title}
      action={
        isFullySelected
          ? { label: t('approvals.deselectAll'), onPress: () => deselectRows(isInSection) }
          : { label: selectLabel, onPress: () => selection.mutate() }
      }
    />
  );
}
