import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/core/api/queryClient';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { OwnSkatersSection } from '@/features/skaters';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { AboutSection } from '../components/AboutSection';
import { AccountDetailsSection } from '../components/AccountDetailsSection';
import { AccountSummary } from '../components/AccountSummary';
import { PreferencesSection } from '../components/PreferencesSection';
import { SignOutGroup } from '../components/SignOutGroup';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen title={t('common.tabs.profile')} hasBackButton={false}>
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <AccountSummary user={user} />
        <OwnSkatersSection />
        <AccountDetailsSection user={user} />
        <PreferencesSection />
        <AboutSection />
        <SignOutGroup />
      </ScrollContent>
    </Screen>
  );
}
