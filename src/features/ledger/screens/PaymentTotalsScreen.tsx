import { useStore } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuerySectionContent } from '@/core/components/QueryContent';
import { FORM_OPTIONS, useAppForm } from '@/core/forms/useAppForm';
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { getAssociationDate } from '@/shared/formatting/dates';

import { type DateRange, shareDateRangePaymentsCsv, useDateRangeTotalsQuery } from '../api';
import { TotalsCard } from '../components/TotalsCard';

/** India's financial year starts on 1 April. */
function getFinancialYearToDate(): DateRange {
  const endDate = getAssociationDate();
  const year = Number(endDate.slice(0, 4)) - (endDate.slice(5) < '04-01' ? 1 : 0);
  return { startDate: `${year}-04-01`, endDate };
}

export function PaymentTotalsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useAppForm({ ...FORM_OPTIONS, defaultValues: getFinancialYearToDate() });
  const dateRange = useStore(form.store, (state) => state.values);
  const query = useDateRangeTotalsQuery(dateRange);
  const exportMutation = useMutation({ mutationFn: shareDateRangePaymentsCsv });

  return (
    <Screen title={t('ledger.totals.title')} updatedAt={query.dataUpdatedAt}>
      <ScrollContent onRefresh={query.refetch}>
        <form.AppField name="startDate">
          {(field) => (
            <field.FormDateInput label={t('ledger.totals.startDate')} maximumDate={dateRange.endDate} />
          )}
        </form.AppField>
        <form.AppField name="endDate">
          {(field) => (
            <field.FormDateInput label={t('ledger.totals.endDate')} minimumDate={dateRange.startDate} />
          )}
        </form.AppField>
        <QuerySectionContent query={query} placeholder="cards">
          {(totals) => <TotalsCard totals={totals} />}
        </QuerySectionContent>
        <Typography variant="small" color="secondaryText">
          {t('ledger.totals.explanation')}
        </Typography>
        {hasAnyRole(user, ['state_admin']) && (
          <ListGroup>
            <ListRow
              icon={Undo2}
              title={t('refunds.title')}
              subtitle={t('ledger.totals.refundsHint')}
              onPress={() => router.push('/refunds')}
            />
          </ListGroup>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          icon={Share}
          label={t('ledger.export')}
          requiresConnection
          isLoading={exportMutation.isPending}
          onPress={() => exportMutation.mutate(dateRange)}
        />
      </ActionBar>
    </Screen>
  );
}
