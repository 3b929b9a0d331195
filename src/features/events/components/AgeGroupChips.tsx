import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgeGroup } from '@/core/api/types';
import { formatAgeGroup } from '@/core/formatting/categories';
import { StatusChip } from '@/shared/components/StatusChip';

const MAX_CHIP_COUNT = 7;

/** For use inside a `ChipRow`. The first chip labels the numbers as ages. */
export function AgeGroupChips({ ageGroups }: { ageGroups: AgeGroup[] }): ReactElement {
  const { t } = useTranslation();
  const ranges = ageGroups.slice(0, MAX_CHIP_COUNT).map(formatAgeGroup);
  const omittedCount = ageGroups.length - ranges.length;

  return (
    <>
      {ranges.map((range, index) => (
        <StatusChip key={index} label={index === 0 ? t('events.ages', { range }) : range} />
      ))}
      {omittedCount > 0 && <StatusChip label={t('events.moreAgeGroups', { count: omittedCount })} />}
    </>
  );
}
