import { useEffect, useRef, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/**
 * Returns `[search, setText]`: `search` is the trimmed text once typing pauses, or at once `undefined` when empty.
 * The pending text is not state, so that a keystroke does not re-render the caller's list.
 */
export function useSearchText(): [string | undefined, (text: string) => void] {
  const [search, setSearch] = useState<string>();
  const timeoutIdRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  const setText = (text: string): void => {
    clearTimeout(timeoutIdRef.current);
    if (text.trim()) timeoutIdRef.current = setTimeout(() => setSearch(text.trim()), DEBOUNCE_DELAY_MS);
    else setSearch(undefined);
  };

  return [search, setText];
}
