import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AuditRecord } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { Screen } from '@/shared/components/Screen';
import { Typography } from '@/shared/components/Typography';
import { formatWeekdayDate, getAssociationDate } from '@/shared/formatting/dates';
import { joinDetails } from '@/shared/formatting/text';

import { useRecordHistoryQuery } from '../api';
import { AuditRecordRow } from '../components/AuditRecordRow';

export function RecordHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  const query = useRecordHistoryQuery(recordId);
  const [latestRecord] = query.data ?? [];

  return (
    <Screen title={t('audit.history.title')} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        layout="rows"
        header={
          latestRecord && (
            <Typography variant="heading">
              {joinDetails([
                latestRecord.targetName ?? t('audit.removedTarget'),
                latestRecord.entryId && latestRecord.contextName,
              ])}
            </Typography>
          )
        }
        getSectionKey={(record) => formatWeekdayDate(getAssociationDate(record.createdAt))}
        renderItem={renderRecord}
        emptyMessage={
          <EmptyListMessage
            icon={ScrollText}
            title={t('audit.empty.title')}
            message={t('audit.history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

function renderRecord(record: AuditRecord): ReactElement {
  return <AuditRecordRow record={record} isTargetShown={false} />;
}
