import type { RefundMethod } from '@/core/api/types';
import { i18n } from '@/core/i18n/i18n';
import { formatUpiReference, joinDetails, preventLineBreaks } from '@/shared/formatting/text';

/** `Bank transfer · 6123 4567 8901` */
export function formatRefundMethod({
  method,
  reference,
}: {
  method: RefundMethod;
  reference: string | null;
}): string {
  return joinDetails([
    i18n.t(`refunds.methods.${method}.title`),
    reference && preventLineBreaks(formatUpiReference(reference)),
  ]);
}
