import { useIsMutating } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/shared/components/ActionBar';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

type Props<Item> = {
  /** The query's current copy, or `undefined` once the sheet's action no longer applies to it. */
  record: Item | undefined;
  /** Replaces the sheet while `record` is `undefined`. The cause can be the user's own write, whose response was lost. */
  notice: { title: string; message?: string };
  onClose: () => void;
  /** Renders the sheet. */
  children: (record: Item) => ReactElement;
};

/** Keeps an open sheet on the current copy of its record, and withdraws its action when that no longer applies. */
export function RecordSheet<Item>({ record, notice, onClose, children }: Props<Item>): ReactElement {
  const [shownRecord, setShownRecord] = useState(record);
  // The live update of the sheet's own write can arrive before its response.
  const isWriting = useIsMutating() > 0;
  if (record !== shownRecord && (record !== undefined || !isWriting)) setShownRecord(record);

  return shownRecord === undefined ? <NoticeSheet {...notice} onClose={onClose} /> : children(shownRecord);
}

/** Returns the copy of `openedRow` in `rows`, or `openedRow` itself while they load. */
export function findCurrentRow<Row extends { id: string }>(
  rows: Row[] | undefined,
  openedRow: Row,
): Row | undefined {
  return rows ? rows.find(({ id }) => id === openedRow.id) : openedRow;
}

export function NoticeSheet(props: Props<unknown>['notice'] & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { title, message = t('common.recordChanged'), onClose } = props;
  useAnnouncement(message);

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollContent>
        <InlineAlert tone="warning" message={message} />
      </ScrollContent>
      <ActionBar>
        <Button variant="secondary" label={t('common.done')} onPress={onClose} />
      </ActionBar>
    </BottomSheet>
  );
}
