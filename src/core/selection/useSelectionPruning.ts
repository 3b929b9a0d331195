import { useEffect, useEffectEvent } from 'react';

import type { SelectionStore } from './selectionStore';

type Identified = { id: string };

/**
 * After each fetch of `query`, deselects the rows that have left the list. A selected row that `query` lacks may
 * only be on a later page or hidden by a search, so `listAllRows` decides: it loads every page, without the search.
 */
export function useSelectionPruning<Row extends Identified>(
  selectionStore: SelectionStore<Row>,
  { data, dataUpdatedAt }: { data: Identified[] | undefined; dataUpdatedAt: number },
  listAllRows: () => Promise<Identified[]>,
): void {
  const pruneSelection = useEffectEvent(async () => {
    if (!data) return;
    const { rowsById, deselectRows } = selectionStore.getState();
    const missingIds = new Set(rowsById.keys());
    for (const { id } of data) missingIds.delete(id);
    if (missingIds.size === 0) return;

    for (const { id } of await listAllRows()) missingIds.delete(id);
    deselectRows(({ id }) => missingIds.has(id));
  });

  useEffect(() => {
    // After a failure the selection stays, and the list's next fetch checks it again.
    pruneSelection().catch(() => undefined);
  }, [dataUpdatedAt]);
}
