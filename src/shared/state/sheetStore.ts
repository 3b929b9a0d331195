import { Platform } from 'react-native';
import { create } from 'zustand';

// iOS drops the presentation of a modal until it has dismissed the previous one, which takes a few frames.
const TRANSITION_DURATION_MS = Platform.OS === 'ios' ? 150 : 0;

/** `sheetIds` holds the visible sheets, the topmost last. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

let nextTransitionTime = 0;

function scheduleTransition(updateSheetIds: (sheetIds: string[]) => string[]): void {
  const runTransition = (): void =>
    useSheetStore.setState(({ sheetIds }) => ({ sheetIds: updateSheetIds(sheetIds) }));
  const now = performance.now();
  const startTime = Math.max(now, nextTransitionTime);
  nextTransitionTime = startTime + TRANSITION_DURATION_MS;

  if (startTime === now) runTransition();
  else setTimeout(runTransition, startTime - now);
}

/** Shows the sheet once no other is opening or closing. Returns a function that hides it in the same way. */
export function presentSheet(sheetId: string): () => void {
  scheduleTransition((sheetIds) => [...sheetIds, sheetId]);
  return () => scheduleTransition((sheetIds) => sheetIds.filter((otherId) => otherId !== sheetId));
}
