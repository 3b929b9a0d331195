import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/core/api/apiClient';
import { showToast } from '@/shared/state/toastStore';

/** Reminds the club's members who can enter the event and have not. */
export function useReminderMutation(path: {
  clubId: string;
  eventId: string;
}): UseMutationResult<{ remindedCount: number }, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () =>
      callApi((apiClient) =>
        apiClient.POST('/clubs/{clubId}/open-events/{eventId}/remind', { params: { path } }),
      ),
    onSuccess: ({ remindedCount }) => showToast(t('approvals.reminders.sent', { count: remindedCount })),
  });
}
