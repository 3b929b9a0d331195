import AtSign from 'lucide-react-native/icons/at-sign';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { useFormSubmission } from '@/core/forms/useFormSubmission';
import { validateRequired } from '@/core/forms/validators';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { showToast } from '@/shared/state/toastStore';

import { setRefundUpiId, useRefundUpiIdQuery } from '../api';

type Props = { refundId: string };

export function RefundUpiIdRow({ refundId }: Props): ReactElement {
  const { t } = useTranslation();
  const upiId = useRefundUpiIdQuery(refundId).data?.upiId;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListGroup>
        <ListRow
          requiresConnection
          icon={AtSign}
          title={t('refunds.upiId.label')}
          subtitle={upiId ?? t('refunds.upiId.prompt')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <BottomSheet title={t('refunds.upiId.label')} onClose={closeSheet}>
          <UpiIdForm refundId={refundId} storedUpiId={upiId ?? ''} onSaved={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}

function UpiIdForm({
  refundId,
  storedUpiId,
  onSaved,
}: Props & { storedUpiId: string; onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const onSubmit = useFormSubmission({
    mutationFn: (body: { upiId: string }) => setRefundUpiId(refundId, body),
    onSuccess: () => {
      onSaved();
      showToast(t('common.saved'));
    },
  });
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: { upiId: storedUpiId }, onSubmit });

  return (
    <>
      <ScrollContent>
        <form.AppField name="upiId" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormTextInput
              label={t('refunds.upiId.field')}
              hint={t('refunds.upiId.hint')}
              keyboardType="email-address"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
      </ScrollContent>
      <form.AppForm>
        <form.SubmitBar label={t('common.save')} hasErrorSummary={false} />
      </form.AppForm>
    </>
  );
}
