import { useLocalSearchParams } from 'expo-router';
import FlagOff from 'lucide-react-native/icons/flag-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/core/api/ApiError';
import { getErrorMessage } from '@/core/api/queryClient';
import { QueryContent } from '@/core/components/QueryContent';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { navigateBack } from '@/shared/navigation';

import { CheckInDesk } from '../components/CheckInDesk';
import { useCheckInList } from '../hooks/useCheckInList';

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const listQuery = useCheckInList(eventId);

  return (
    <Screen title={t('checkIn.title')} updatedAt={listQuery.data?.savedAt}>
      {hasErrorCode(listQuery.error, 'check_in_closed') ? (
        <ScrollContent>
          <EmptyListMessage
            icon={FlagOff}
            title={t('checkIn.closed')}
            message={getErrorMessage(listQuery.error)}
          >
            <Button variant="secondary" label={t('common.goBack')} onPress={navigateBack} />
          </EmptyListMessage>
        </ScrollContent>
      ) : (
        <QueryContent query={listQuery} placeholder="scanner">
          {(list) => <CheckInDesk list={list} onRefresh={listQuery.refetch} />}
        </QueryContent>
      )}
    </Screen>
  );
}
