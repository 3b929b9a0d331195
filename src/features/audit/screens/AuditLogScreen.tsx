import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditRecord, AuditSubject } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { FilterBar, FilterChip } from '@/shared/components/FilterChip';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useAuditRecordsQuery } from '../api';
import { AUDIT_SUBJECTS } from '../auditSubjects';
import { AuditRecordRow } from '../components/AuditRecordRow';
import { DateFilterChip } from '../components/DateFilterChip';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<AuditSubject>();
  const [search, setSearchText] = useSearchText();
  const [fromDate, setFromDate] = useState<string>();
  const [toDate, setToDate] = useState<string>();
  const query = useAuditRecordsQuery({ subject, fromDate, toDate, search });
  const subjectOptions = (Object.keys(AUDIT_SUBJECTS) as AuditSubject[]).map((value) => ({
    value,
    label: t(`audit.subjects.${value}`),
    icon: AUDIT_SUBJECTS[value].icon,
  }));
  const emptyTextKey = subject || fromDate || toDate ? 'audit.noMatches' : 'audit.empty';

  return (
    <Screen title={t('audit.title')} updatedAt={query.dataUpdatedAt}>
      <SearchField placeholder={t('audit.searchPlaceholder')} onChangeText={setSearchText} />
      <FilterBar>
        <FilterChip
          label={t('audit.subject')}
          options={subjectOptions}
          value={subject}
          onChange={setSubject}
        />
        <DateFilterChip name="fromDate" value={fromDate} maximumDate={toDate} onChange={setFromDate} />
        <DateFilterChip name="toDate" value={toDate} minimumDate={fromDate} onChange={setToDate} />
      </FilterBar>
      <PagedList
        key={[subject, fromDate, toDate].join()}
        query={query}
        layout="rows"
        search={search}
        getSectionKey={(record) => formatWeekdayDate(getAssociationDate(record.createdAt))}
        renderItem={renderRecord}
        emptyMessage={
          <EmptyListMessage
            icon={ScrollText}
            title={t(`${emptyTextKey}.title`)}
            message={t(`${emptyTextKey}.message`)}
          />
        }
      />
    </Screen>
  );
}

function renderRecord(record: AuditRecord): ReactElement {
  return <AuditRecordRow record={record} isTargetShown />;
}
