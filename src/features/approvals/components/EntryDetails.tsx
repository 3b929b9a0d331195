import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingEntry } from '@/core/api/types';
import { formatAgeGroup, getCategoryName } from '@/core/formatting/categories';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { joinDetails } from '@/shared/formatting/text';

export function EntryDetails({ entry }: { entry: PendingEntry }): ReactElement {
  const { t } = useTranslation();
  const summary = joinDetails([
    entry.age !== null && t('common.age', { age: entry.age }),
    t(entry.isPaid ? 'approvals.entries.paid' : 'common.free'),
  ]);

  return (
    <TitledSection title={entry.eventTitle} action={{ label: summary }}>
      <ListGroup>
        {entry.categories.map((category) => (
          <ListRow
            key={category.code}
            title={getCategoryName(category)}
            subtitle={joinDetails([
              t(`common.discipline.${category.discipline}`),
              t('events.ages', { range: formatAgeGroup(category) }),
            ])}
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
