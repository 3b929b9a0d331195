import { useSegments } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { getServices } from '@/core/device/services';
import type { PushPayload } from '@/core/push/pushGateway';
import { useSessionStore } from '@/core/session/sessionStore';

import { openNotification } from '../openNotification';

const SIGN_IN_GROUPS = ['(auth)', '(onboarding)'];

/** Opens the target of a tapped push, once a user is signed in and the navigator has left the sign-in screens. */
export function useNotificationTaps(): void {
  const [tappedPayload, setTappedPayload] = useState<PushPayload>();
  const openedPayloadRef = useRef<PushPayload>(undefined);
  const isOnboarded = useSessionStore((state) => Boolean(state.user?.name));
  const [routeGroup] = useSegments();
  const canNavigate = isOnboarded && routeGroup !== undefined && !SIGN_IN_GROUPS.includes(routeGroup);

  useEffect(() => getServices().pushGateway.onTap(setTappedPayload), []);

  useEffect(() => {
    if (!canNavigate || !tappedPayload || tappedPayload === openedPayloadRef.current) return;
    openedPayloadRef.current = tappedPayload;
    void openNotification(tappedPayload);
  }, [canNavigate, tappedPayload]);
}
