import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import type { Refund } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatRupees } from '@/shared/formatting/numbers';

import { RefundDetails } from './RefundDetails';
import { RefundForm } from './RefundForm';

type Props = { refund: Refund; onClose: () => void };

export function RefundSheet({ refund, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const configQuery = useConfigQuery();
  // The form's own request also passes through `processing`.
  const [wasProcessingOnOpen] = useState(refund.status === 'processing');

  return (
    <BottomSheet
      title={t('refunds.sheetTitle', { amount: formatRupees(refund.amountPaise) })}
      onClose={onClose}
    >
      {wasProcessingOnOpen && refund.status === 'processing' ? (
        <ScrollContent>
          <RefundDetails refund={refund} />
          <InlineAlert
            tone="accent"
            icon={Hourglass}
            title={t('refunds.processing.title')}
            message={t('refunds.processing.message')}
          />
        </ScrollContent>
      ) : (
        <QueryContent query={configQuery} placeholder="form">
          {({ isPaymentEnabled }) => (
            <RefundForm
              key={String(refund.isRefusedByProvider)}
              refund={refund}
              isPaymentEnabled={isPaymentEnabled}
              onProcessed={onClose}
            />
          )}
        </QueryContent>
      )}
    </BottomSheet>
  );
}
