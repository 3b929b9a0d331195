import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Refund } from '@/core/api/types';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatRupees } from '@/shared/formatting/numbers';

import { ProcessingNotice } from './ProcessingNotice';
import { RefundDetails } from './RefundDetails';
import { RefundForm } from './RefundForm';
import { StopRefundForm } from './StopRefundForm';

type Props = { refund: Refund; onClose: () => void };

export function RefundSheet({ refund, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  // The form's own request passes through `processing`, which allows no method.
  const [hadMethodsOnOpen] = useState(refund.allowedMethods.length > 0);

  const renderContent = (): ReactElement => {
    if (refund.canStop) return <StopRefundForm refund={refund} onRefunded={onClose} />;
    if (hadMethodsOnOpen || refund.allowedMethods.length > 0) {
      return <RefundForm key={String(refund.isRefusedByProvider)} refund={refund} onProcessed={onClose} />;
    }
    return (
      <ScrollContent>
        <RefundDetails refund={refund} />
        {refund.status === 'processing' && <ProcessingNotice refund={refund} />}
        {refund.status === 'pending' && <InlineAlert tone="accent" message={t('refunds.stateAdminOnly')} />}
        {refund.isReferenceRepeated && (
          <InlineAlert
            tone="warning"
            title={t('refunds.repeatedReference.title')}
            message={t('refunds.repeatedReference.message')}
          />
        )}
      </ScrollContent>
    );
  };

  return (
    <BottomSheet
      title={t('refunds.sheetTitle', { amount: formatRupees(refund.amountPaise) })}
      onClose={onClose}
    >
      {renderContent()}
    </BottomSheet>
  );
}
