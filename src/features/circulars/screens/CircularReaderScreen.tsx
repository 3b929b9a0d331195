import { useLocalSearchParams } from 'expo-router';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '@/core/components/QueryContent';
import { StaffActionsRow } from '@/core/components/StaffActionsRow';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { formatDateTime } from '@/shared/formatting/dates';

import { fetchCircular, useCircularQuery } from '../api';
import { formatAudience } from '../circularAppearance';
import { CircularArticle } from '../components/CircularArticle';
import { CircularStaffActions } from '../components/CircularStaffActions';

export function CircularReaderScreen(): ReactElement {
  const { t } = useTranslation();
  const { circularId } = useLocalSearchParams<{ circularId: string }>();
  const query = useCircularQuery(circularId);

  return (
    <Screen updatedAt={query.dataUpdatedAt}>
      <QueryContent query={query} placeholder="article">
        {(circular) => (
          <>
            <ScrollContent onRefresh={query.refetch}>
              {circular.retractedAt ? (
                <InlineAlert
                  icon={Undo2}
                  title={t('circulars.retracted')}
                  message={t('circulars.retraction.notice', { time: formatDateTime(circular.retractedAt) })}
                />
              ) : null}
              <CircularArticle
                circular={circular}
                audienceLabel={formatAudience(circular)}
                refetchAttachments={async () => (await fetchCircular(circularId)).attachments}
              />
              {circular.isManageable && <StaffActionsRow recordId={circularId} />}
            </ScrollContent>
            {circular.isManageable && !circular.retractedAt && (
              <CircularStaffActions circularId={circularId} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
