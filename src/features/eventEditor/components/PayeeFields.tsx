import { useStore } from '@tanstack/react-form';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { withForm } from '@/core/forms/useAppForm';
import { validateName, validateRequired } from '@/core/forms/validators';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { joinDetails } from '@/shared/formatting/text';

import { useLastPayeeQuery } from '../api';
import { EMPTY_EVENT_VALUES } from '../eventFormValues';

export const PayeeFields = withForm({
  defaultValues: EMPTY_EVENT_VALUES,
  render: function PayeeFields({ form }) {
    const { t } = useTranslation();
    const districtId = useStore(form.store, ({ values }) =>
      values.level === 'district' ? values.districtId : null,
    );
    const upiId = useStore(form.store, ({ values }) => values.payeeUpiId);
    const lastPayee = useLastPayeeQuery(districtId).data?.payee;

    return (
      <>
        {lastPayee && lastPayee.upiId !== upiId && (
          <ListGroup>
            <ListRow
              icon={History}
              title={t('eventEditor.form.useLastPayee')}
              subtitle={joinDetails([lastPayee.upiId, lastPayee.name])}
              hasChevron={false}
              onPress={() => {
                form.setFieldValue('payeeUpiId', lastPayee.upiId);
                form.setFieldValue('payeeName', lastPayee.name);
              }}
            />
          </ListGroup>
        )}
        <form.AppField name="payeeUpiId" validators={{ onDynamic: validateRequired }}>
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.fields.payeeUpiId')}
              hint={t('eventEditor.form.upiIdHint')}
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        </form.AppField>
        <form.AppField name="payeeName" validators={{ onDynamic: validateName }}>
          {(field) => (
            <field.FormTextInput
              label={t('eventEditor.fields.payeeName')}
              hint={t('eventEditor.form.payeeNameHint')}
              autoCapitalize="words"
            />
          )}
        </form.AppField>
      </>
    );
  },
});
