import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditRecord, AuditSubject } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { ChoiceChip } from '@/shared/components/ChoiceChip';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { FilterBar } from '@/shared/components/FilterChip';
import { Screen } from '@/shared/components/Screen';
import { SearchField } from '@/shared/components/SearchField';
import { formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { useSearchText } from '@/shared/hooks/useSearchText';

import { useAuditRecordsQuery } from '../api';
import { AUDIT_SUBJECTS } from '../auditSubjects';
import { AuditRecordRow } from '../components/AuditRecordRow';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [subject, setSubject] = useState<AuditSubject>();
  const [search, setSearchText] = useSearchText();
  const query = useAuditRecordsQuery(subject, search);

  return (
    <Screen title={t('audit.title')} updatedAt={query.dataUpdatedAt}>
      <SearchField placeholder={t('audit.searchPlaceholder')} onChangeText={setSearchText} />
      <FilterBar>
        {[undefined, ...(Object.keys(AUDIT_SUBJECTS) as AuditSubject[])].map((option) => (
          <ChoiceChip
            key={option ?? 'all'}
            label={t(`audit.subjects.${option ?? 'all'}`)}
            isSelected={option === subject}
            onPress={() => setSubject(option)}
          />
        ))}
      </FilterBar>
      <PagedList
        key={subject}
        query={query}
        layout="rows"
        search={search}
        getSectionKey={(record) => formatWeekdayDate(getAssociationDate(record.createdAt))}
        renderItem={renderRecord}
        emptyMessage={
          <EmptyListMessage
            icon={ScrollText}
            title={t('audit.empty.title')}
            message={t('audit.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function renderRecord(record: AuditRecord): ReactElement {
  return <AuditRecordRow record={record} />;
}
