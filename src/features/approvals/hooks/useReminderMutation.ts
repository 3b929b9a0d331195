import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/state/toastStore';

import { remindMembers } from '../api';

/** Reminds the club's members who can enter the event and have not. */
export function useReminderMutation(path: {
  clubId: string;
  eventId: string;
}): UseMutationResult<unknown, Error, void> {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: () => remindMembers(path),
    onSuccess: (result) =>
      showToast(
        result
          ? t('approvals.reminders.sent', { count: result.remindedCount })
          : t('approvals.reminders.sentTodayHint'),
      ),
  });
}
