import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

/** Returns `[search, setText]`: `search` is the trimmed text once typing pauses, or `undefined` when empty. */
export function useSearchText(): [string | undefined, (text: string) => void] {
  const [text, setText] = useState('');
  const [search, setSearch] = useState<string>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setSearch(text.trim() || undefined), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);

  return [search, setText];
}
