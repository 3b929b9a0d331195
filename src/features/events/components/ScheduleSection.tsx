import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScheduleRow } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Section } from '@/shared/components/SectionHeading';
import { formatTime, formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';

export function ScheduleSection({ schedule }: { schedule: ScheduleRow[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('events.detail.schedule')}>
      <ListGroup>
        {schedule.map(({ startsAt, title }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={`${formatWeekdayDate(getAssociationDate(startsAt))}, ${formatTime(startsAt)}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
