import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SegmentedTabs } from '@/shared/components/SegmentedTabs';

import { CheckInProgress } from './CheckInProgress';
import { EntrySearch } from './EntrySearch';
import { ResultSheet } from './ResultSheet';
import { ScanTab } from './ScanTab';
import { countCheckIns } from '../checkInTotals';
import { decodePass, type Pass } from '../passCode';
import type { SavedList } from '../savedLists';

const TABS = ['scan', 'search'] as const;

type Props = { list: SavedList; onRefresh: () => Promise<unknown> };

export function CheckInDesk({ list, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('scan');
  const [selection, setSelection] = useState<{ pass: Pass | null }>();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const eventId = list.event.id;

  // Two codes in one camera frame arrive before the next render; the first one is kept.
  const selectCode = (code: string): void => setSelection((current) => current ?? { pass: decodePass(code) });
  const selectEntry = useCallback(
    (entryId: string) => {
      Keyboard.dismiss();
      setSelection({ pass: { eventId, entryId } });
    },
    [eventId],
  );
  const openSearch = (): void => {
    setSelection(undefined);
    setTab('search');
  };

  return (
    <>
      {/* On a small phone, the keyboard would otherwise leave no room for the matches. */}
      {!isKeyboardVisible && (
        <CheckInProgress eventTitle={list.event.title} totals={countCheckIns(list.entries)} />
      )}
      <SegmentedTabs
        tabs={TABS.map((value) => ({ value, label: t(`checkIn.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'scan' ? (
        <ScanTab isPaused={selection !== undefined} onScan={selectCode} onOpenSearch={openSearch} />
      ) : (
        <EntrySearch entries={list.entries} onSelect={selectEntry} onRefresh={onRefresh} />
      )}
      {selection && (
        <ResultSheet
          pass={selection.pass}
          list={list}
          onOpenSearch={openSearch}
          onClose={() => setSelection(undefined)}
        />
      )}
    </>
  );
}
