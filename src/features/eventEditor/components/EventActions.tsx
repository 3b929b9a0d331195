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
import { hasAnyRole } from '@/core/session/sessionStore';
import { useCurrentUser } from '@/core/session/useCurrentUser';
import { useRegistrationStatus } from '@/features/events';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Typography } from '@/shared/components/Typography';

import type { ConfirmedAction } from './EventConfirmationSheet';
import { useHasEnded } from '../hooks/useHasEnded';
import { useNextStep } from '../hooks/useNextStep';

export type SheetAction = ConfirmedAction | 'cancel';

type Props = { event: Event; onOpenSheet: (action: SheetAction) => void };

function openEditForm(event: Event): void {
  router.push(`/manage-events/${event.id}/edit`);
}

function openCopyForm(event: Event): void {
  router.push(`/manage-events/new?sourceEventId=${event.id}`);
}

/** The actions other than the one in `EventActionBar`. */
export function EventActionList({ event, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { isOpen } = useRegistrationStatus(event);
  const { action: primaryAction } = useNextStep(event);
  const { status } = event;

  return (
    <>
      <ListGroup>
        {primaryAction !== 'edit' && status !== 'cancelled' && (
          <ListRow
            requiresConnection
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
            requiresConnection
            icon={Copy}
            title={t('eventEditor.manage.copy')}
            subtitle={t('eventEditor.manage.copyHint')}
            onPress={() => openCopyForm(event)}
          />
        )}
        {status !== 'draft' && (
          <ListRow
            requiresConnection
            icon={Megaphone}
            title={t('eventEditor.manage.messageEntrants')}
            onPress={() => router.push(`/manage-circulars/new?eventId=${event.id}`)}
          />
        )}
        {isOpen && (
          <ListRow
            requiresConnection
            icon={Lock}
            title={t('eventEditor.close.action')}
            onPress={() => onOpenSheet('close')}
          />
        )}
      </ListGroup>
      {status !== 'cancelled' && <DestructiveAction event={event} onOpenSheet={onOpenSheet} />}
    </>
  );
}

function DestructiveAction({ event, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const isStateAdmin = hasAnyRole(useCurrentUser(), ['state_admin']);
  const hasEnded = useHasEnded(event);
  const action = event.status === 'draft' ? 'delete' : 'cancel';

  if (action === 'cancel' && hasEnded && !isStateAdmin) {
    return (
      <Typography variant="small" color="secondaryText" align="center">
        {t('eventEditor.cancel.stateAdminOnly')}
      </Typography>
    );
  }
  return (
    <Button
      variant="danger"
      requiresConnection
      icon={action === 'delete' ? Trash : Ban}
      label={t(`eventEditor.${action}.action`)}
      onPress={() => onOpenSheet(action)}
    />
  );
}

export function EventActionBar({ event, onOpenSheet }: Props): ReactElement {
  const { t } = useTranslation();
  const { action, hintName } = useNextStep(event);
  const buttonProps = {
    publish: { label: t('eventEditor.publish.action'), onPress: () => onOpenSheet('publish') },
    edit: { label: t('eventEditor.manage.edit'), onPress: () => openEditForm(event) },
    reopen: { label: t('eventEditor.reopen.action'), onPress: () => onOpenSheet('reopen') },
    copy: { label: t('eventEditor.manage.copy'), onPress: () => openCopyForm(event) },
  }[action];

  return (
    <ActionBar hint={hintName && t(`eventEditor.manage.hints.${hintName}`)}>
      <Button requiresConnection {...buttonProps} />
    </ActionBar>
  );
}
