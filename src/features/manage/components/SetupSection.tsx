import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapIcon from 'lucide-react-native/icons/map';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Overview } from '@/core/api/types';
import { KarnatakaDistrictsButton } from '@/features/districts';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

/** The first steps of a new deployment, shown until it has a district, a club and an event. */
export function SetupSection({ statistics }: { statistics: Overview['statistics'] }): ReactElement | null {
  const { t } = useTranslation();
  const { activeDistrictCount, districtOfficialCount, clubCount, eventCount } = statistics;
  // Officials are optional, because a state admin can do their work.
  if (activeDistrictCount > 0 && clubCount > 0 && eventCount > 0) return null;

  const steps = [
    { name: 'districts', icon: MapIcon, path: '/manage-districts', isDone: activeDistrictCount > 0 },
    {
      name: 'officials',
      icon: UserPlus,
      path: '/people/grant?role=district_official',
      isDone: districtOfficialCount > 0,
    },
    { name: 'clubs', icon: Building2, path: '/manage-clubs?filter=pending', isDone: clubCount > 0 },
    {
      name: 'events',
      icon: Trophy,
      path: eventCount > 0 ? '/manage-events' : '/manage-events/new',
      isDone: eventCount > 0,
    },
  ] as const;
  const nextStep = steps.find((step) => !step.isDone);
  const progress = { doneCount: steps.filter((step) => step.isDone).length, stepCount: steps.length };

  return (
    <TitledSection title={t('manage.setup.title')} action={{ label: t('manage.setup.progress', progress) }}>
      {activeDistrictCount === 0 && <KarnatakaDistrictsButton variant="primary" />}
      <ListGroup>
        {steps.map((step) => {
          const isBlocked = activeDistrictCount === 0 && (step.name === 'officials' || step.name === 'clubs');
          const message = t(isBlocked ? 'manage.setup.needsDistrict' : `manage.setup.${step.name}.message`);
          return (
            <ListRow
              key={step.name}
              icon={step.isDone ? CircleCheck : step.icon}
              iconColor={step.isDone ? 'success' : undefined}
              title={t(`manage.setup.${step.name}.title`)}
              titleColor={step === nextStep ? 'accent' : undefined}
              subtitle={step.isDone ? t('common.done') : message}
              disabled={isBlocked}
              onPress={() => router.push(step.path)}
            />
          );
        })}
      </ListGroup>
    </TitledSection>
  );
}
