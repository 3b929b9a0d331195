import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SectionHeading } from '@/shared/components/SectionHeading';

import type { QueuedRequest, RequestSelection } from '../queuedRequest';

type Props = {
  title: string;
  sectionId: string;
  /** The section's rows on all pages, when known. */
  rowCount: number | undefined;
  hasSearch: boolean;
  selectionStore: RequestSelection;
  /** Loads all of the section's rows, including those that the list has not loaded. */
  listRequests: () => Promise<QueuedRequest[]>;
};

export function QueueHeading(props: Props): ReactElement {
  const { title, sectionId, rowCount, hasSearch, selectionStore, listRequests } = props;
  const { t } = useTranslation();
  const { selectRows, deselectRows } = selectionStore.getState();
  const isInSection = (request: QueuedRequest): boolean => request.sectionId === sectionId;
  const selectedCount = useStore(
    selectionStore,
    (state) => [...state.rowsById.values()].filter(isInSection).length,
  );
  const selection = useMutation({ mutationFn: listRequests, onSuccess: selectRows });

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
