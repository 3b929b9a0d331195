import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/core/api/ApiError';
import { getErrorMessage } from '@/core/api/queryClient';
import type { CheckInEntry, CheckInListRow } from '@/core/api/types';
import { QueryContent, RetryAlert } from '@/core/components/QueryContent';
import { i18n } from '@/core/i18n/i18n';
import { AgeVerificationRow } from '@/features/skaters';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatDateTime } from '@/shared/formatting/dates';
import { useIsOffline } from '@/shared/state/connectionStore';

import { AgeCheckCard } from './AgeCheckCard';
import { RefusalResult } from './RefusalResult';
import { ResultBanner, type ResultType } from './ResultBanner';
import { useCheckInEntryQuery, useCheckInMutation } from '../api';
import type { Pass } from '../passCode';
import { convertToListRow, type SavedList } from '../savedLists';

type Props = { pass: Pass; list: SavedList; onOpenSearch: () => void; onClose: () => void };

/** Shows the entry's row of the saved list at once, and the server's entry when it arrives. */
export function EntryResult({ pass, list, onOpenSearch, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const entryQuery = useCheckInEntryQuery(pass);
  const checkInMutation = useCheckInMutation(pass, 'check_in');
  const undoMutation = useCheckInMutation(pass, 'undo');
  const { data: entry, error } = entryQuery;

  const row = entry ? convertToListRow(entry) : list.entries.find(({ id }) => id === pass.entryId);
  if (!row && (isOffline || hasErrorCode(error, 'not_found'))) {
    const message = t(isOffline ? 'checkIn.message.notSaved' : 'checkIn.message.notListed');
    return (
      <RefusalResult type="not_listed" message={message} onOpenSearch={onOpenSearch} onClose={onClose} />
    );
  }
  if (!row) {
    return (
      <QueryContent query={entryQuery} placeholder="profile">
        {() => null}
      </QueryContent>
    );
  }

  const isChecking = !entry && !error && !isOffline;
  const isOwnCheckIn = entry !== undefined && checkInMutation.data?.checkedInAt === entry.checkedInAt;
  const type = getResultType(row, { isChecking, isSaving: checkInMutation.isPending, isOwnCheckIn });
  const hasCheckInButton = type === 'valid' || type === 'checking';
  const mutation = hasCheckInButton ? checkInMutation : undoMutation;

  return (
    <>
      <ScrollContent>
        {mutation.error && !hasErrorCode(mutation.error, 'already_checked_in') && (
          <InlineAlert message={getErrorMessage(mutation.error)} />
        )}
        {!entry && error && !isOffline && <RetryAlert error={error} onRetry={entryQuery.refetch} />}
        <ResultBanner type={type} message={formatResultMessage(type, row, entry)}>
          <AgeCheckCard row={row} entry={entry} list={list} />
        </ResultBanner>
        {entry?.canVerifyAge && entry.skaterName && entry.dob && (
          <AgeVerificationRow
            skaterId={entry.skaterId}
            identity={{ fullName: entry.skaterName, dob: entry.dob }}
            isVerified={entry.isAgeVerified}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <ButtonRow>
          {hasCheckInButton && (
            <Button
              requiresConnection
              variant={isOffline ? 'secondary' : 'primary'}
              label={t('checkIn.action')}
              disabled={isChecking}
              isLoading={checkInMutation.isPending}
              onPress={() => checkInMutation.mutate()}
            />
          )}
          {(type === 'checked_in' || type === 'already_checked_in') && (
            <Button
              requiresConnection
              variant="secondary"
              icon={Undo2}
              label={t('checkIn.undo')}
              isLoading={undoMutation.isPending}
              onPress={() => undoMutation.mutate()}
            />
          )}
          {(!hasCheckInButton || isOffline) && <Button label={t('checkIn.nextSkater')} onPress={onClose} />}
        </ButtonRow>
      </ActionBar>
    </>
  );
}

function getResultType(
  { status, isCheckedIn }: CheckInListRow,
  { isChecking, isSaving, isOwnCheckIn }: { isChecking: boolean; isSaving: boolean; isOwnCheckIn: boolean },
): ResultType {
  if (isChecking) return 'checking';
  // A live update can deliver this device's check-in before the response to its own request does.
  if (isSaving) return 'valid';
  if (status !== 'confirmed') return 'not_confirmed';
  if (!isCheckedIn) return 'valid';
  return isOwnCheckIn ? 'checked_in' : 'already_checked_in';
}

function formatResultMessage(type: ResultType, row: CheckInListRow, entry: CheckInEntry | undefined): string {
  if (type === 'checking') return i18n.t('checkIn.message.checking');
  if (type === 'not_confirmed') {
    // The desk has no payment details, and "Payment due" would make a family with a reported transfer pay twice.
    if (row.status === 'pending_payment') return i18n.t('checkIn.message.paymentUnconfirmed');
    return i18n.t('checkIn.message.notConfirmed', { status: i18n.t(`common.entryStatus.${row.status}`) });
  }
  if (!entry) return i18n.t('checkIn.message.fromSavedList');
  if (type === 'valid' || !entry.checkedInAt) {
    return i18n.t(entry.thumbnailUrl ? 'checkIn.message.valid' : 'checkIn.message.validWithoutPhoto');
  }
  return i18n.t('checkIn.message.checkedIn', {
    time: formatDateTime(entry.checkedInAt),
    name: entry.checkedInByName ?? i18n.t('checkIn.formerOfficial'),
  });
}
