import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eligibility, Event, EventSummary } from '@/core/api/types';
import { EntryStatusChip } from '@/core/components/EntryStatusChip';
import { QuerySectionContent, type QueryState } from '@/core/components/QueryContent';
import { Avatar } from '@/shared/components/Avatar';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';
import { abbreviateLongWords } from '@/shared/formatting/text';

import { buildEntryFormPath } from '../entryPaths';
import { useRegistrationStatus } from '../hooks/useRegistrationStatus';

type Props = { event: EventSummary | Event; query: QueryState<Eligibility[]> };

/** Once registration is closed, it lists the entered skaters only. */
export function EligibilitySection({ event, query }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isOpen: isRegistrationOpen } = useRegistrationStatus(event);
  const isListed = (skater: Eligibility): boolean => isRegistrationOpen || skater.activeEntry !== null;
  if (query.isPaused && !query.data) return null;
  if (!isRegistrationOpen && !query.data?.some(isListed)) return null;

  return (
    <TitledSection title={t('events.detail.yourSkaters')}>
      <QuerySectionContent query={query} placeholder="rows">
        {(skaters) => (
          <ListGroup>
            {skaters.filter(isListed).map((skater) => (
              <EligibilityRow key={skater.skaterId} event={event} skater={skater} />
            ))}
            {skaters.length === 0 && (
              <ListRow
                requiresConnection
                leading={<IconTile icon={UserRoundPlus} size={40} isRound />}
                title={t('events.nextStep.addSkater')}
                subtitle={t('events.detail.addSkaterHint')}
                onPress={() => router.push('/skaters/new')}
              />
            )}
          </ListGroup>
        )}
      </QuerySectionContent>
    </TitledSection>
  );
}

function EligibilityRow({ event, skater }: { event: Props['event']; skater: Eligibility }): ReactElement {
  const { t } = useTranslation();
  const { skaterId, fullName, thumbnailUrl, activeEntry, refusal, categories } = skater;
  const rowProps = {
    title: abbreviateLongWords(fullName),
    leading: <Avatar name={fullName} photoUrl={thumbnailUrl} />,
  };

  if (activeEntry) {
    return (
      <ListRow
        {...rowProps}
        trailing={<EntryStatusChip {...activeEntry} />}
        onPress={() => router.push(`/entries/${activeEntry.id}`)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={refusal?.message ?? describeCategoryCount(t, event, categories.length)}
      onPress={() => router.push(buildEntryFormPath({ eventId: event.id, skaterId }))}
    />
  );
}

function describeCategoryCount(t: TFunction, event: Props['event'], count: number): string {
  // A list's row lacks the limit.
  if (!('maxCategoriesPerEntry' in event)) return t('events.detail.isEligible');
  const limit = event.maxCategoriesPerEntry ?? count;
  return limit < count
    ? t('events.detail.canEnterLimited', { limit, count })
    : t('events.detail.canEnter', { count });
}
