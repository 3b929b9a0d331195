import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSavedListsQuery } from '@/features/checkIn';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

/** The events with a stored check-in list. After an offline start, no other screen links to them. */
export function CheckInSection(): ReactElement | null {
  const { t } = useTranslation();
  const { data: savedLists = [] } = useSavedListsQuery();
  if (savedLists.length === 0) return null;

  return (
    <TitledSection title={t('checkIn.title')}>
      <ListGroup>
        {savedLists.map(({ event }) => (
          <ListRow
            key={event.id}
            icon={ScanLine}
            iconColor="accent"
            title={event.title}
            subtitle={t('manage.checkInHint')}
            onPress={() => router.push(`/events/${event.id}/check-in`)}
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
