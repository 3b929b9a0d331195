import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useDraftRecovery } from '@/core/drafts/useDraftRecovery';
import { TabBar } from '@/core/navigation/TabBar';
import { isStaff, useSessionStore } from '@/core/session/sessionStore';
import { useAddSkaterPrompt } from '@/features/onboarding';

export default function MainTabs(): ReactElement {
  useAddSkaterPrompt();
  useDraftRecovery();
  const hasManageTab = useSessionStore((state) => isStaff(state.user));

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="events" />
      <Tabs.Screen name="entries" />
      <Tabs.Protected guard={hasManageTab}>
        <Tabs.Screen name="manage" />
      </Tabs.Protected>
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
