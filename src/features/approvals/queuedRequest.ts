import type { SelectionStore } from '@/core/selection/selectionStore';

/** Holds the name, because a request whose decision fails has left the queue by the time it is reported. */
export type QueuedRequest = { id: string; skaterName: string; sectionId: string };

export type RequestSelection = SelectionStore<QueuedRequest>;
