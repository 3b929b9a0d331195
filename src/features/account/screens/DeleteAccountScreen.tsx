import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import LogOut from 'lucide-react-native/icons/log-out';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ConfirmationSheet } from '@/shared/components/ConfirmationSheet';
import { IconTile } from '@/shared/components/IconTile';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { TitledSection } from '@/shared/components/SectionHeading';
import { Typography } from '@/shared/components/Typography';
import { openTab } from '@/shared/navigation';

import { SupportRow } from '../components/SupportRow';
import { useAccountDeletion } from '../useAccountDeletion';

const CONSEQUENCES = [
  { name: 'details', icon: Eraser, color: 'danger' },
  { name: 'entries', icon: TicketX, color: 'warning' },
  { name: 'access', icon: LogOut, color: 'warning' },
  { name: 'records', icon: Archive, color: 'secondaryText' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: config } = useConfigQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deleteMutation = useAccountDeletion();

  return (
    <Screen title={t('account.deletion.title')}>
      <ScrollContent>
        <Typography role="heading" variant="title">
          {t('account.deletion.heading')}
        </Typography>
        <ListGroup>
          {CONSEQUENCES.map(({ name, icon, color }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} color={color} size={40} />}
              title={t(`account.deletion.${name}.title`)}
              subtitle={t(`account.deletion.${name}.message`)}
            />
          ))}
        </ListGroup>
        <TitledSection title={t('account.deletion.copies.title')}>
          <ListGroup>
            <ListRow
              icon={Download}
              title={t('account.deletion.copies.receipts')}
              onPress={() => openTab('/entries')}
            />
            {config && (
              <SupportRow
                title={t('account.deletion.copies.details')}
                supportContact={config.supportContact}
              />
            )}
          </ListGroup>
        </TitledSection>
      </ScrollContent>
      <ActionBar>
        <Button
          variant="danger"
          requiresConnection
          label={t('account.deletion.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ActionBar>
      {isSheetOpen && (
        <ConfirmationSheet
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.confirmMessage')}
          confirmLabel={t('account.deletion.confirm')}
          cancelLabel={t('account.deletion.keep')}
          isDestructive
          mutation={deleteMutation}
          onConfirm={() => deleteMutation.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
