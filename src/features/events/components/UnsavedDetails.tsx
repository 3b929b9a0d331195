import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventSummary } from '@/core/api/types';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { ChipRow } from '@/shared/components/StatusChip';

import { AgeGroupChips } from './AgeGroupChips';

/** Replaces the sections of an event that is offline and was never opened. Its list row has the age groups. */
export function UnsavedDetails({ event }: { event: EventSummary }): ReactElement {
  const { t } = useTranslation();

  return (
    <TitledSection title={t('events.detail.categories')}>
      <ChipRow>
        <AgeGroupChips ageGroups={event.ageGroups} />
      </ChipRow>
      <ListGroup>
        <ListRow
          icon={CloudOff}
          title={t('events.detail.unsaved.title')}
          subtitle={t('events.detail.unsaved.message')}
        />
      </ListGroup>
    </TitledSection>
  );
}
