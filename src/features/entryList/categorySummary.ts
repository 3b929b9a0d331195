import type { EntryCategory } from '@/core/api/types';
import { getCategoryName } from '@/core/formatting/categories';
import { i18n } from '@/core/i18n/i18n';

/** The name of an entry's only category, or `2 categories`. */
export function formatCategorySummary(categories: Pick<EntryCategory, 'code' | 'name'>[]): string {
  const [category] = categories;
  return category && categories.length === 1
    ? getCategoryName(category)
    : i18n.t('entryList.categoryCount', { count: categories.length });
}
