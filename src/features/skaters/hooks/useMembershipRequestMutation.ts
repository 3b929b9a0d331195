import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ignoreRefusal } from '@/core/api/ApiError';
import { INLINE_ERROR } from '@/core/api/queryClient';
import { showToast } from '@/shared/state/toastStore';

import { requestMembership } from '../api';

/** Requests membership of the club for the skater whose ID is passed to `mutate`. The caller shows the error. */
export function useMembershipRequestMutation(clubId: string): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();

  return useMutation({
    // The skater and the club identify a request, so its repeat needs no client-generated ID.
    mutationFn: (skaterId: string) =>
      ignoreRefusal(requestMembership({ skaterId, clubId }), 'membership_exists'),
    onSuccess: () => showToast(t('skaters.membership.requestSent')),
    meta: INLINE_ERROR,
  });
}
