import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR } from '@/core/api/queryClient';
import { useRecordCreation } from '@/core/api/useRecordCreation';
import { showToast } from '@/shared/state/toastStore';

import { requestMembership } from '../api';

/** Requests membership of the club for the skater whose ID is passed to `mutate`. The caller shows the error. */
export function useMembershipRequestMutation(clubId: string): UseMutationResult<unknown, Error, string> {
  const { t } = useTranslation();
  const createRecord = useRecordCreation();

  return useMutation({
    mutationFn: (skaterId: string) => createRecord((id) => requestMembership({ id, skaterId, clubId })),
    onSuccess: ({ wasAlreadySaved }) =>
      showToast(t(wasAlreadySaved ? 'common.alreadySaved' : 'skaters.membership.requestSent')),
    meta: INLINE_ERROR,
  });
}
