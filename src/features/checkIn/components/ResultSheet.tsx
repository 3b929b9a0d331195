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
  onOpenSearch: () => void;
  onClose: () => void;
};

export function ResultSheet({ pass, list, ...actions }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('checkIn.result.title')} onClose={actions.onClose}>
      {!pass && <RefusalResult type="unreadable" message={t('checkIn.message.unreadable')} {...actions} />}
      {pass &&
        (pass.eventId === list.event.id ? (
          <EntryResult pass={pass} list={list} {...actions} />
        ) : (
          <OtherEventResult eventId={pass.eventId} {...actions} />
        ))}
    </BottomSheet>
  );
}

function OtherEventResult({
  eventId,
  ...actions
}: { eventId: string } & Pick<Props, 'onOpenSearch' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const eventTitle = useEventQuery(eventId).data?.title;
  const message = eventTitle
    ? t('checkIn.message.namedEvent', { eventTitle })
    : t('checkIn.message.otherEvent');
  return <RefusalResult type="other_event" message={message} {...actions} />;
}
