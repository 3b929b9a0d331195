import type { ReactElement } from 'react';

export function SkaterEntryHistory(_props: { skaterId: string }): ReactElement | null {
  return null;
}
