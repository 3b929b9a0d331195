import type { ReactElement } from 'react';

import { useSessionStore } from '@/core/session/sessionStore';

import { NotificationBanner } from './NotificationBanner';
import { useBanner } from '../hooks/useBanner';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { usePushTokenRegistration, usePushTokenRemoval } from '../hooks/usePushToken';

/** Runs pushes and live updates for the whole app. It stays mounted while signed out, to keep a tap until sign-in. */
export function NotificationHost(): ReactElement | null {
  const sessionToken = useSessionStore((state) => state.token);
  useNotificationTaps();
  usePushTokenRemoval();

  return sessionToken ? <SessionNotifications key={sessionToken} /> : null;
}

function SessionNotifications(): ReactElement | null {
  const { payload, showBanner, hideBanner } = useBanner();
  useLiveUpdates(showBanner);
  usePushTokenRegistration();

  return payload ? <NotificationBanner payload={payload} onClose={hideBanner} /> : null;
}
