import { createStore, type StoreApi } from 'zustand';

type SelectionState<Row> = {
  rowsById: ReadonlyMap<string, Row>;
  selectRows: (rows: Row[]) => void;
  deselectRows: (shouldDeselect: (row: Row) => boolean) => void;
};

export type SelectionStore<Row> = StoreApi<SelectionState<Row>>;

/**
 * The selection of one list, which also calls `useSelectionPruning`. Each row subscribes to its own ID, so a press
 * re-renders no other row.
 */
export function createSelectionStore<Row extends { id: string }>(): SelectionStore<Row> {
  return createStore<SelectionState<Row>>((setState, getState) => {
    const listRows = (): Row[] => [...getState().rowsById.values()];
    const storeRows = (rows: Row[]): void =>
      setState({ rowsById: new Map(rows.map((row) => [row.id, row])) });

    return {
      rowsById: new Map(),
      selectRows: (rows) => storeRows([...listRows(), ...rows]),
      deselectRows: (shouldDeselect) => storeRows(listRows().filter((row) => !shouldDeselect(row))),
    };
  });
}
