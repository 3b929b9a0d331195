import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/core/navigation/AppProviders';
import { STACK_SCREEN_OPTIONS } from '@/core/navigation/ScreenStack';
import { hasAnyRole, isStaff, useSessionStore } from '@/core/session/sessionStore';
import { useAccountSync } from '@/core/session/useAccountSync';
import { useCheckInListPurge } from '@/features/checkIn';
import { OfflineEntrySync } from '@/features/entries';
import { NotificationHost } from '@/features/notifications';

export { CrashScreen as ErrorBoundary } from '@/core/navigation/CrashScreen';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactElement {
  const userId = useSessionStore(({ user }) => (user?.name ? user.id : undefined));

  return (
    <AppProviders>
      <RootStack />
      <NotificationHost />
      {userId && <OfflineEntrySync key={userId} />}
    </AppProviders>
  );
}

/** The guards only choose which screens exist; the server authorizes every request. */
function RootStack(): ReactElement {
  useAccountSync();
  useCheckInListPurge();
  const user = useSessionStore((state) => state.user);

  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Protected guard={Boolean(user?.name)}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="(member)" />
        <Stack.Protected guard={isStaff(user)}>
          <Stack.Screen name="(club)" />
        </Stack.Protected>
        <Stack.Protected guard={hasAnyRole(user, ['district_official', 'state_admin'])}>
          <Stack.Screen name="(district)" />
        </Stack.Protected>
        <Stack.Protected guard={hasAnyRole(user, ['state_admin'])}>
          <Stack.Screen name="(state)" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={user !== null && !user.name}>
        <Stack.Screen name="(onboarding)" />
      </Stack.Protected>
      <Stack.Protected guard={user === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Screen name="privacy" />
    </Stack>
  );
}
