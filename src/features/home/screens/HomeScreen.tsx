import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/core/api/queryClient';
import { usePendingCount } from '@/core/session/usePendingCount';
import { LatestCircularSection } from '@/features/circulars';
import { ClaimOfferRow } from '@/features/claims';
import { HomeEntriesSection, PaymentDueCards } from '@/features/entries';
import { UpcomingEventsSection, useEventListQuery } from '@/features/events';
import { PushPermissionTip } from '@/features/notifications';
import { FirstStepsSection } from '@/features/onboarding';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';

import { GreetingBar } from '../components/GreetingBar';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const waitingCount = usePendingCount();
  const { dataUpdatedAt } = useEventListQuery({});

  return (
    <Screen hasBackButton={false} header={<GreetingBar />} updatedAt={dataUpdatedAt}>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <PaymentDueCards />
        {waitingCount > 0 && (
          <ListGroup>
            <ListRow
              leading={<IconTile icon={ClipboardCheck} />}
              title={t('home.waiting', { count: waitingCount })}
              subtitle={t('home.waitingHint')}
              onPress={() => router.navigate('/manage')}
            />
          </ListGroup>
        )}
        <ClaimOfferRow />
        <PushPermissionTip />
        <FirstStepsSection />
        <UpcomingEventsSection />
        <HomeEntriesSection />
        <LatestCircularSection />
        <TitledSection title={t('home.association')}>
          <ListGroup>
            <ListRow icon={Building2} title={t('home.directory')} onPress={() => router.push('/directory')} />
            <ListRow
              icon={ScrollText}
              title={t('home.circulars')}
              onPress={() => router.push('/circulars')}
            />
          </ListGroup>
        </TitledSection>
      </ScrollContent>
    </Screen>
  );
}
