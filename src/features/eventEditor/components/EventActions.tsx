import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Event } from '@/core/api/types';
import { useRegistrationStatus } from '@/features/events';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { useServerTime } from '@/shared/state/serverTime';

import type { ConfirmedAction } from './EventConfirmationSheet';

export type SheetAction = ConfirmedAction | 'cancel';

type Props = { event: Event; onOpenSheet: (action: SheetAction) => void };

function openEditForm(event: Event): void {
  router.push(`/manage-events/${event.id}/edit`);
}

function openCopyForm(event: Event): void {
  router.push(`/manage-events/new?sourceEventId=${event.id}`);
}

/** Returns the next step for the event. A closed one cannot reopen until an edit moves its deadline ahead. */
function usePrimaryAction({ status, regDeadline }: Event): 'publish' | 'reopen' | 'edit' | 'copy' {
  const hasDeadlinePassed = useServerTime((now) => now >= new Date(regDeadline));
  if (status === 'draft') return 'publish';
  if (status === 'cancelled') return 'copy';
  return status === 'closed' && !hasDeadlinePassed ? 'reopen' : 'edit';
}

/** The actions other than the one in `EventActionBar`. */
export function EventActionList({ event, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOpen } = useRegistrationStatus(event);
  const primaryAction = usePrimaryAction(event);
  const { status } = event;
  const destructiveAction = status === 'draft' ? 'delete' : 'cancel';

  return (
    <>
      <ListGroup>
        {(primaryAction === 'publish' || primaryAction === 'reopen') && (
          <ListRow
            changesData
            icon={Pencil}
            title={t('eventEditor.manage.edit')}
            onPress={() => openEditForm(event)}
          />
        )}
        <ListRow
          icon={Eye}
          title={t('eventEditor.manage.preview')}
          subtitle={t('eventEditor.manage.previewHint')}
          onPress={() => router.push(`/events/${event.id}`)}
        />
        {primaryAction !== 'copy' && (
          <ListRow
            changesData
            icon={Copy}
            title={t('eventEditor.manage.copy')}
            subtitle={t('eventEditor.manage.copyHint')}
            onPress={() => openCopyForm(event)}
          />
        )}
        {(status === 'published' || status === 'closed') && (
          <ListRow
            changesData
            icon={Megaphone}
            title={t('eventEditor.manage.messageEntrants')}
            onPress={() => router.push(`/manage-circulars/new?eventId=${event.id}`)}
          />
        )}
        {isOpen && (
          <ListRow
            changesData
            icon={Lock}
            title={t('eventEditor.close.action')}
            onPress={() => onOpenSheet('close')}
          />
        )}
      </ListGroup>
      {status !== 'cancelled' && (
        <ListGroup>
          <ListRow
            changesData
            icon={destructiveAction === 'delete' ? Trash : Ban}
            title={t(`eventEditor.${destructiveAction}.action`)}
            titleColor="danger"
            hasChevron={false}
            onPress={() => onOpenSheet(destructiveAction)}
          />
        </ListGroup>
      )}
    </>
  );
}

export function EventActionBar({ event, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const primaryAction = usePrimaryAction(event);
  const buttonProps = {
    publish: { label: t('eventEditor.publish.action'), onPress: () => onOpenSheet('publish') },
    edit: { label: t('eventEditor.manage.edit'), onPress: () => openEditForm(event) },
    reopen: { label: t('eventEditor.reopen.action'), onPress: () => onOpenSheet('reopen') },
    copy: { label: t('eventEditor.manage.copy'), onPress: () => openCopyForm(event) },
  }[primaryAction];

  return (
    <ActionBar hint={event.status === 'draft' ? t('eventEditor.manage.draftHint') : undefined}>
      <Button changesData {...buttonProps} />
    </ActionBar>
  );
}
