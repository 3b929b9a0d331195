import { useLocalSearchParams } from 'expo-router';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '@/core/api/ApiError';
import { getErrorMessage } from '@/core/api/queryClient';
import { QueryContent } from '@/core/components/QueryContent';
import { Button } from '@/shared/components/Button';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { navigateBack } from '@/shared/navigation';

import { CheckInProgress } from '../components/CheckInProgress';
import { EntrySearch } from '../components/EntrySearch';
import { ResultSheet } from '../components/ResultSheet';
import { ScanTab } from '../components/ScanTab';
import { useCheckInListQuery } from '../hooks/checkInQueries';
import { decodePass, type Pass } from '../passCode';
import type { SavedList } from '../savedLists';

const TABS = ['scan', 'search'] as const;

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const listQuery = useCheckInListQuery(eventId);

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
        <QueryContent query={listQuery} placeholder="detail">
          {(list) => <CheckInDesk list={list} onRefresh={listQuery.refetch} />}
        </QueryContent>
      )}
    </Screen>
  );
}

type DeskProps = { list: SavedList; onRefresh: () => Promise<unknown> };

function CheckInDesk({ list, onRefresh }: DeskProps): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('scan');
  const [selection, setSelection] = useState<{ pass: Pass | null }>();

  // Two codes in one camera frame arrive before the next render; the first one is kept.
  const selectCode = (code: string): void => setSelection((current) => current ?? { pass: decodePass(code) });
  const selectEntry = (entryId: string): void => {
    Keyboard.dismiss();
    setSelection({ pass: { eventId: list.event.id, entryId } });
  };

  return (
    <>
      <CheckInProgress list={list} />
      <SegmentedTabs
        tabs={TABS.map((value) => ({ value, label: t(`checkIn.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'scan' ? (
        <ScanTab
          isPaused={selection !== undefined}
          onScan={selectCode}
          onOpenSearch={() => setTab('search')}
        />
      ) : (
        <EntrySearch entries={list.entries} onSelect={selectEntry} onRefresh={onRefresh} />
      )}
      {selection && <ResultSheet pass={selection.pass} list={list} onClose={() => setSelection(undefined)} />}
    </>
  );
}
