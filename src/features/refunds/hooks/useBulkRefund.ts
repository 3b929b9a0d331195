import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/core/api/ApiError';
import { INLINE_ERROR } from '@/core/api/queryClient';
import type { Refund } from '@/core/api/types';

import { processRefund } from '../api';

type Outcome = 'completed' | 'unconfirmed' | 'refused' | 'aborted';

type BulkRefund = {
  mutation: UseMutationResult<Outcome, Error, void>;
  /** Includes `refusedCount`. */
  processedCount: number;
  refusedCount: number;
};

/**
 * Sends `refunds` to the provider one at a time, until the caller unmounts. Another `mutate` resumes after a stop.
 * It also stops at an unconfirmed or refused refund, because each of those rules out one of the two methods.
 */
export function useBulkRefund(refunds: Refund[], onCompleted: () => void): BulkRefund {
  const [processedCount, setProcessedCount] = useState(0);
  const [refusedCount, setRefusedCount] = useState(0);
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
      const outcome = await sendRefund(id);
      setProcessedCount((count) => count + 1);
      if (outcome === 'refused') setRefusedCount((count) => count + 1);
      if (outcome !== 'completed') return outcome;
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

  return { mutation, processedCount, refusedCount };
}

async function sendRefund(refundId: string): Promise<Outcome> {
  try {
    const { status } = await processRefund(refundId);
    return status === 'processing' ? 'unconfirmed' : 'completed';
  } catch (error) {
    if (hasErrorCode(error, 'refund_refused')) return 'refused';
    // Another admin has already sent it.
    if (hasErrorCode(error, 'refund_already_processed') || hasErrorCode(error, 'refund_in_progress'))
      return 'completed';
    throw error;
  }
}
