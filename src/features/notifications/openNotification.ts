import { router } from 'expo-router';

import type { User } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import type { PushPayload } from '@/core/push/pushGateway';
import { updateCurrentUser, useSessionStore } from '@/core/session/sessionStore';
import { openTab } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { fetchAccount, markNotificationRead } from './api';
import { getNotificationTarget } from './notificationTargets';

/** Marks the notification as read and opens its target, whose screen reports a record that no longer exists. */
export async function openNotification({
  id,
  targetType,
  targetId,
  read,
}: PushPayload & { read?: boolean }): Promise<void> {
  // Offline, the notification stays unread and its target still opens from the cache.
  if (!read) markNotificationRead(id).catch(() => undefined);

  const target = getNotificationTarget(targetType);
  if (target && (!target.isAllowed || (await checkAccess(target.isAllowed)))) {
    const path = target.buildPath(targetId);
    if (path === '/manage') openTab(path);
    else router.navigate(path);
  } else {
    showToast(i18n.t('notifications.targetUnavailable'), 'danger');
  }
}

/** Refetches the account before denying access, because the role may have been granted while the app was closed. */
async function checkAccess(isAllowed: (user: User | null) => boolean): Promise<boolean> {
  if (!isAllowed(useSessionStore.getState().user)) {
    await fetchAccount().then(updateCurrentUser, () => undefined);
  }
  return isAllowed(useSessionStore.getState().user);
}
