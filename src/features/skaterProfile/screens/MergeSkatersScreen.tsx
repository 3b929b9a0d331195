import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { INLINE_ERROR, RETRY_UNKNOWN_OUTCOME } from '@/core/api/queryClient';
import type { MergeCandidate } from '@/core/api/types';
import { QueryContent } from '@/core/components/QueryContent';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';
import { showToast } from '@/shared/state/toastStore';

import { mergeSkaters, useMergeCandidatesQuery } from '../api';
import { MergeChoice } from '../components/MergeChoice';

export function MergeSkatersScreen(): ReactElement {
  const { t } = useTranslation();
  const { skaterId } = useLocalSearchParams<{ skaterId: string }>();
  const query = useMergeCandidatesQuery(skaterId);

  return (
    <Screen title={t('skaters.merge.title')}>
      <QueryContent query={query} placeholder="rowSection">
        {(candidates) => <MergeForm candidates={candidates} />}
      </QueryContent>
    </Screen>
  );
}

function MergeForm({ candidates: [skater, ...duplicates] }: { candidates: MergeCandidate[] }): ReactElement {
  const { t } = useTranslation();
  const [duplicateId, setDuplicateId] = useState<string>();
  const [recordId, setRecordId] = useState<string>();
  const [accountRecordId, setAccountRecordId] = useState<string>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const mutation = useMutation({
    ...RETRY_UNKNOWN_OUTCOME,
    mutationFn: ({ id, ...body }: { id: string; duplicateId: string; ownerUserId: string | null }) =>
      mergeSkaters(id, body),
    onSuccess: (_result, { id }) => {
      setIsSheetOpen(false);
      showToast(t('skaters.merge.done'));
      // The screen below can be the profile of the deleted record.
      router.dismissAll();
      router.push(`/skaters/${id}`);
    },
    meta: INLINE_ERROR,
  });

  const duplicate = duplicates.find(({ id }) => id === duplicateId) ?? duplicates[0];
  if (!skater || !duplicate) {
    return (
      <EmptyListMessage
        icon={UserRoundCheck}
        title={t('skaters.merge.empty.title')}
        message={t('skaters.merge.empty.message')}
      />
    );
  }
  const [keptRecord, deletedRecord] = recordId === duplicate.id ? [duplicate, skater] : [skater, duplicate];
  const claimedRecords = [keptRecord, deletedRecord].filter(({ ownerUserId }) => ownerUserId !== null);
  const accountRecord =
    claimedRecords.find(({ id }) => id === accountRecordId) ?? claimedRecords[0] ?? keptRecord;

  return (
    <>
      <ScrollContent>
        <Typography color="secondaryText">{t('skaters.merge.hint')}</Typography>
        {duplicates.length > 1 && (
          <MergeChoice
            subject="duplicate"
            candidates={duplicates}
            selection={duplicate}
            onSelect={setDuplicateId}
          />
        )}
        <MergeChoice
          subject="record"
          candidates={[skater, duplicate]}
          selection={keptRecord}
          onSelect={setRecordId}
        />
        {claimedRecords.length > 1 && skater.ownerUserId !== duplicate.ownerUserId && (
          <MergeChoice
            subject="account"
            candidates={[skater, duplicate]}
            selection={accountRecord}
            onSelect={setAccountRecordId}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <Button requiresConnection label={t('skaters.merge.title')} onPress={() => setIsSheetOpen(true)} />
      </ActionBar>
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('skaters.merge.confirmTitle')}
          message={t(
            accountRecord.ownerUserId ? 'skaters.merge.consequence' : 'claims.unclaimed.mergeConsequence',
            {
              name: keptRecord.fullName,
              ownerName: accountRecord.ownerName ?? accountRecord.ownerContact ?? '',
            },
          )}
          confirmLabel={t('skaters.merge.confirm')}
          isDestructive
          mutation={mutation}
          onConfirm={() =>
            mutation.mutate({
              id: keptRecord.id,
              duplicateId: deletedRecord.id,
              ownerUserId: accountRecord.ownerUserId,
            })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
