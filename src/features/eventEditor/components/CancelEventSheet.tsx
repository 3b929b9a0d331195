import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/core/api/types';
import { QuerySectionContent } from '@/core/components/QueryContent';
import { ReasonSheet } from '@/core/components/ReasonSheet';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { Typography } from '@/shared/components/Typography';
import { formatFullDate } from '@/shared/formatting/dates';
import { formatCount, formatRupees } from '@/shared/formatting/numbers';
import { showToast } from '@/shared/state/toastStore';

import { EntryCountsCard } from './EntryCountsCard';
import { cancelEvent, useEntryCountsQuery } from '../api';
import { useHasEnded } from '../hooks/useHasEnded';

type Props = { event: Event; onClose: () => void };

export function CancelEventSheet({ event, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const countsQuery = useEntryCountsQuery(event.id);
  const hasEnded = useHasEnded(event);
  // The confirmation holds only once the sheet shows the number of check-ins.
  const isEndedEventConfirmed = hasEnded && countsQuery.data !== undefined;

  return (
    <ReasonSheet
      title={t(`eventEditor.cancel.${hasEnded ? 'endedTitle' : 'title'}`)}
      message={t('eventEditor.cancel.message')}
      confirmLabel={t('eventEditor.cancel.action')}
      commonReasons={[t('eventEditor.cancel.reasons.weather'), t('eventEditor.cancel.reasons.venue')]}
      mutationFn={(reason) => cancelEvent(event.id, { reason, isEndedEventConfirmed })}
      onSuccess={() => showToast(t('eventEditor.cancel.done'))}
      onClose={onClose}
    >
      <QuerySectionContent query={countsQuery} placeholder="cards">
        {(counts) => (
          <>
            {hasEnded ? (
              <InlineAlert
                title={event.title}
                message={t('eventEditor.cancel.endedOn', { date: formatFullDate(event.endDate) })}
              >
                <Typography variant="small" weight="semibold">
                  {t('eventEditor.cancel.checkedIn', { checkedInCount: formatCount(counts.checkedInCount) })}
                </Typography>
              </InlineAlert>
            ) : (
              <EntryCountsCard counts={counts} />
            )}
            {counts.refundablePaise > 0 && (
              <InlineAlert
                tone="warning"
                icon={Undo2}
                message={t('eventEditor.cancel.refund', { amount: formatRupees(counts.refundablePaise) })}
              />
            )}
          </>
        )}
      </QuerySectionContent>
    </ReasonSheet>
  );
}
