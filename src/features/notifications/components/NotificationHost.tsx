import { type ReactElement, useCallback, useRef, useState } from 'react';

import type { PushPayload } from '@/core/push/pushGateway';
import { useSessionStore } from '@/core/session/sessionStore';

import { NotificationBanner } from './NotificationBanner';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { usePushTokenRegistration, usePushTokenRemoval } from '../hooks/usePushToken';

// These report the user's own action, which the screen on which it happened has just acknowledged.
const TYPES_WITHOUT_BANNER = ['entry_pending_payment', 'entry_pending_club', 'entry_withdrawn'];

/** Runs pushes and live updates for the whole app. It stays mounted while signed out, to keep a tap until sign-in. */
export function NotificationHost(): ReactElement | null {
  const sessionToken = useSessionStore((state) => state.token);
  useNotificationTaps();
  usePushTokenRemoval();

  return sessionToken ? <SessionNotifications key={sessionToken} /> : null;
}

function SessionNotifications(): ReactElement | null {
  const [bannerPayload, setBannerPayload] = useState<PushPayload>();
  const receivedIdsRef = useRef(new Set<string>());

  const showBanner = useCallback((payload: PushPayload) => {
    if (receivedIdsRef.current.has(payload.id) || TYPES_WITHOUT_BANNER.includes(payload.type)) return;
    receivedIdsRef.current.add(payload.id);
    setBannerPayload(payload);
  }, []);
  const hideBanner = useCallback(() => setBannerPayload(undefined), []);

  useLiveUpdates(showBanner);
  usePushTokenRegistration();

  return bannerPayload ? <NotificationBanner payload={bannerPayload} onClose={hideBanner} /> : null;
}
