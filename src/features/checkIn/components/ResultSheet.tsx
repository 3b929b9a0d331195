import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventQuery } from '@/features/events';
import { BottomSheet } from '@/shared/components/BottomSheet';

import { EntryResult } from './EntryResult';
import { RefusalResult } from './RefusalResult';
import type { Pass } from '../passCode';
import type { SavedList } from '../savedLists';

type Props = {
  /** `null` for a scanned code that is not a pass. */
  pass: Pass | null;
  list: SavedList;
  onClose: () => void;
};

export function ResultSheet({ pass, list, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('checkIn.result.title')} onClose={onClose}>
      {!pass && (
        <RefusalResult type="unreadable" message={t('checkIn.message.unreadable')} onClose={onClose} />
      )}
      {pass &&
        (pass.eventId === list.event.id ? (
          <EntryResult pass={pass} list={list} onClose={onClose} />
        ) : (
          <OtherEventResult eventId={pass.eventId} onClose={onClose} />
        ))}
    </BottomSheet>
  );
}

function OtherEventResult({ eventId, onClose }: { eventId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const eventTitle = useEventQuery(eventId).data?.title;
  const message = eventTitle
    ? t('checkIn.message.namedEvent', { eventTitle })
    : t('checkIn.message.otherEvent');
  return <RefusalResult type="other_event" message={message} onClose={onClose} />;
}
