import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Typography } from '@/shared/components/Typography';
import { formatDateTime } from '@/shared/formatting/dates';

export function ProcessingNotice({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  const { canStop, orderId, lastFailureAt, lastFailureHttpStatus: httpStatus, failedCallCount } = refund;
  return (
    <InlineAlert
      tone={canStop ? 'warning' : 'accent'}
      icon={Hourglass}
      title={t(canStop ? 'refunds.stalled.title' : 'refunds.processing.title')}
      message={canStop ? t('refunds.stalled.message', { orderId }) : t('refunds.processing.message')}
    >
      {lastFailureAt && (
        <Typography variant="small" color="secondaryText">
          {t(httpStatus ? 'refunds.processing.lastError' : 'refunds.processing.lastTimeout', {
            attemptNumber: failedCallCount,
            time: formatDateTime(lastFailureAt),
            httpStatus: httpStatus ?? 0,
          })}
        </Typography>
      )}
    </InlineAlert>
  );
}
