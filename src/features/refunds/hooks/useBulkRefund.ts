import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/core/api/ApiError';
import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Refund } from '@/core/api/types';

import { processRefund } from '../processRefund';

type Outcome = 'completed' | 'unconfirmed' | 'aborted';

type BulkRefund = { mutation: UseMutationResult<Outcome, Error, void>; processedCount: number };

/**
 * Sends `refunds` to the provider one at a time, until the caller unmounts. Another `mutate` resumes after a stop.
 * It also stops at a refund that the provider does not confirm, because each such refund blocks a bank transfer.
 */
export function useBulkRefund(refunds: Refund[], onCompleted: () => void): BulkRefund {
  const [processedCount, setProcessedCount] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const processRemainingRefunds = async (): Promise<Outcome> => {
    for (const { id } of refunds.slice(processedCount)) {
      if (!isMountedRef.current) return 'aborted';
      const refund = await processRefund(id).catch(ignoreRepeatedAttempt);
      setProcessedCount((count) => count + 1);
      if (refund?.status === 'processing') return 'unconfirmed';
    }
    return 'completed';
  };
  const mutation = useMutation({
    mutationFn: processRemainingRefunds,
    meta: INLINE_ERROR,
    onSuccess: (outcome) => {
      if (outcome === 'completed') onCompleted();
    },
  });

  return { mutation, processedCount };
}

/** Another admin, or an earlier request that timed out, has already processed the refund. */
function ignoreRepeatedAttempt(error: unknown): undefined {
  if (!hasErrorCode(error, 'refund_already_processed') && !hasErrorCode(error, 'refund_in_progress'))
    throw error;
}
