import { router } from 'expo-router';

import { callApi } from '@/core/api/apiClient';
import { queryClient } from '@/core/api/queryClient';
import type { User } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import type { PushPayload } from '@/core/push/pushGateway';
import { updateCurrentUser, useSessionStore } from '@/core/session/sessionStore';
import { openTab } from '@/shared/navigation';
import { showToast } from '@/shared/state/toastStore';

import { INBOX_QUERY_KEY } from './hooks/inboxQueries';
import { getNotificationTarget } from './notificationTargets';

/** Marks the notification as read and opens its target, whose screen reports a record that no longer exists. */
export async function openNotification({
  id,
  targetType,
  targetId,
  read,
}: PushPayload & { read?: boolean }): Promise<void> {
  // Offline, the notification stays unread and its target still opens from the cache.
  if (!read) saveReadState(id).catch(() => undefined);

  const target = getNotificationTarget(targetType);
  if (target && (!target.isAllowed || (await checkAccess(target.isAllowed)))) {
    const path = target.buildPath(targetId);
    if (path === '/manage') openTab(path);
    else router.navigate(path);
  } else {
    showToast(i18n.t('notifications.targetUnavailable'), 'danger');
  }
}

async function saveReadState(notificationId: string): Promise<void> {
  await callApi((apiClient) =>
    apiClient.POST('/notifications/{notificationId}/read', { params: { path: { notificationId } } }),
  );
  await queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
}

/** Asks the server before refusing, because the role may have been granted while the app was closed. */
async function checkAccess(isAllowed: (user: User | null) => boolean): Promise<boolean> {
  if (!isAllowed(useSessionStore.getState().user)) {
    await callApi((apiClient) => apiClient.GET('/me')).then(updateCurrentUser, () => undefined);
  }
  return isAllowed(useSessionStore.getState().user);
}
