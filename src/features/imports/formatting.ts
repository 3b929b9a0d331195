import type { TFunction } from 'i18next';

import type { ImportColumn } from '@/core/api/types';
import { formatCount } from '@/shared/formatting/numbers';

export function buildCountOptions(count: number): { count: number; formattedCount: string } {
  return { count, formattedCount: formatCount(count) };
}

export function formatColumnTitle(t: TFunction, { heading, letter }: ImportColumn): string {
  return heading || t('imports.columns.untitled', { letter });
}
