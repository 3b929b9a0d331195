import { createStore, type StoreApi } from 'zustand';

/** Holds the name, because a request whose decision fails has left the queue by the time it is reported. */
export type QueuedRequest = { id: string; skaterName: string; sectionId: string };

type SelectionState = {
  requestsById: ReadonlyMap<string, QueuedRequest>;
  selectRequests: (requests: QueuedRequest[]) => void;
  deselectRequests: (shouldDeselect: (request: QueuedRequest) => boolean) => void;
};

export type SelectionStore = StoreApi<SelectionState>;

/** The selection of one queue. Each row subscribes to its own ID, so a press re-renders no other row. */
export function createSelectionStore(): SelectionStore {
  return createStore<SelectionState>((setState, getState) => {
    const listRequests = (): QueuedRequest[] => [...getState().requestsById.values()];
    const storeRequests = (requests: QueuedRequest[]): void =>
      setState({ requestsById: new Map(requests.map((request) => [request.id, request])) });

    return {
      requestsById: new Map(),
      selectRequests: (requests) => storeRequests([...listRequests(), ...requests]),
      deselectRequests: (shouldDeselect) =>
        storeRequests(listRequests().filter((request) => !shouldDeselect(request))),
    };
  });
}
