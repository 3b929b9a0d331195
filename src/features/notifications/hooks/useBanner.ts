import { useCallback, useRef, useState } from 'react';

import type { Notification } from '@/core/api/types';
import type { PushHandler, PushPayload } from '@/core/push/pushGateway';

import { fetchRecentNotification } from '../api';

// These report the user's own action, which the screen on which it happened has just acknowledged.
const TYPES_WITHOUT_BANNER = [
  'entry_pending_payment',
  'entry_payment_reported',
  'entry_pending_club',
  'entry_withdrawn',
];

type Banner = { payload: PushPayload | undefined; showBanner: PushHandler; hideBanner: () => void };

/** Shows each notification once, whether the stream or a push delivers it first. */
export function useBanner(): Banner {
  const [payload, setPayload] = useState<PushPayload>();
  const shownIdsRef = useRef(new Set<string>());

  const showBanner = useCallback(async (receivedPayload: PushPayload | Notification) => {
    const { id, type } = receivedPayload;
    if (shownIdsRef.current.has(id) || TYPES_WITHOUT_BANNER.includes(type)) return;

    // A push names no skater, so its text is read from the inbox, which lacks the push of a previous account.
    const notification =
      'read' in receivedPayload
        ? receivedPayload
        : await fetchRecentNotification(id).catch(() => receivedPayload);
    if (!notification || shownIdsRef.current.has(id)) return;
    shownIdsRef.current.add(id);
    setPayload(notification);
  }, []);
  const hideBanner = useCallback(() => setPayload(undefined), []);

  return { payload, showBanner, hideBanner };
}
