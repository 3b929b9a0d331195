import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { hasErrorCode, isOutcomeUnknown } from '@/core/api/ApiError';
import { INLINE_ERROR } from '@/core/api/queryClient';
import { i18n } from '@/core/i18n/i18n';
import { useSessionStore } from '@/core/session/sessionStore';
import { endSession } from '@/core/session/signOut';
import { showToast } from '@/shared/state/toastStore';

import { deleteAccount } from './api';

function acknowledgeDeletion(): void {
  endSession();
  showToast(i18n.t('account.deletion.success'));
}

/** A deletion ends the session, so another request's 401 confirms one whose response is late or lost. */
export function useAccountDeletion(): UseMutationResult<void, Error, void> {
  const isAwaitingConfirmationRef = useRef(false);

  useEffect(
    () =>
      useSessionStore.subscribe(({ token }) => {
        if (token || !isAwaitingConfirmationRef.current) return;
        isAwaitingConfirmationRef.current = false;
        acknowledgeDeletion();
      }),
    [],
  );

  return useMutation({
    mutationFn: deleteAccount,
    meta: INLINE_ERROR,
    onSuccess: acknowledgeDeletion,
    onError: (error) => {
      if (hasErrorCode(error, 'session_changed')) acknowledgeDeletion();
      else if (isOutcomeUnknown(error)) isAwaitingConfirmationRef.current = true;
    },
  });
}
