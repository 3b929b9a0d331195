import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { SegmentedTabs } from '@/shared/components/SegmentedTabs';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { EntryRecordList } from '../components/EntryRecordList';
import { PaymentRecordList } from '../components/PaymentRecordList';
import { SkaterRecordList } from '../components/SkaterRecordList';

const RECORD_LISTS = { skaters: SkaterRecordList, entries: EntryRecordList, payments: PaymentRecordList };

type RecordType = keyof typeof RECORD_LISTS;

export function RecordSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [recordType, setRecordType] = useState<RecordType>('skaters');
  const [search, setSearchText] = useSearchText();
  const tabs = (Object.keys(RECORD_LISTS) as RecordType[]).map((value) => ({
    value,
    label: t(`records.${value}.title`),
  }));
  const RecordList = RECORD_LISTS[recordType];

  return (
    <Screen title={t('records.title')}>
      <SegmentedTabs tabs={tabs} value={recordType} onChange={setRecordType} />
      <SearchField placeholder={t('records.searchPlaceholder')} onChangeText={setSearchText} />
      <RecordList search={search} />
    </Screen>
  );
}
