import { useLocalSearchParams } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Eligibility, Event } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { useEligibilityQuery, useEventQuery } from '@/features/events';
import { IconText } from '@/shared/components/IconText';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatDateRange } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { EntryForm } from '../components/EntryForm';
import { EntryRefusal } from '../components/EntryRefusal';
import { NoSkatersMessage } from '../components/NoSkatersMessage';
import { SkaterPicker } from '../components/SkaterPicker';

export function EnterSkaterScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId, skaterId } = useLocalSearchParams<{ eventId: string; skaterId?: string }>();
  const eventQuery = useEventQuery(eventId);
  const eligibilityQuery = useEligibilityQuery(eventId);

  return (
    <Screen title={t('entries.form.title')} updatedAt={eligibilityQuery.dataUpdatedAt}>
      <QueryContent query={eventQuery} placeholder="choices">
        {(event) => (
          <QueryContent query={eligibilityQuery} placeholder="choices">
            {(skaters) => <EnterSkaterContent event={event} skaters={skaters} initialSkaterId={skaterId} />}
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

type ContentProps = { event: Event; skaters: Eligibility[]; initialSkaterId: string | undefined };

function EnterSkaterContent({ event, skaters, initialSkaterId }: ContentProps): ReactElement {
  // Chosen once, so that a refetch that refuses this skater shows why instead of selecting a sibling.
  const [selectedSkaterId, setSelectedSkaterId] = useState(
    initialSkaterId ?? skaters.find(({ refusal }) => !refusal)?.skaterId,
  );
  // Keeps a form that explains an unsaved change, which the refetched “already entered” would replace.
  const [retainedSkater, setRetainedSkater] = useState<Eligibility>();
  const skater =
    retainedSkater ?? skaters.find(({ skaterId }) => skaterId === selectedSkaterId) ?? skaters[0];
  if (!skater) {
    return (
      <ScrollContent>
        <NoSkatersMessage />
      </ScrollContent>
    );
  }

  const header = (
    <>
      <IconText icon={Trophy} weight="semibold" text={joinDetails([event.title, formatDateRange(event)])} />
      <SkaterPicker
        event={event}
        skaters={skaters}
        selectedSkaterId={skater.skaterId}
        onSelect={(skaterId) => {
          setRetainedSkater(undefined);
          setSelectedSkaterId(skaterId);
        }}
      />
    </>
  );

  if (skater.refusal) return <EntryRefusal skater={skater} refusal={skater.refusal} header={header} />;
  return (
    <EntryForm
      key={skater.skaterId}
      event={event}
      skater={skater}
      header={header}
      onChangeRefused={() => setRetainedSkater(skater)}
    />
  );
}
