import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/components/Button';

import type { SentCode } from '../api';

type Props = { contact: string; onOpenCodeForm: (sentCode: SentCode) => void };

/** Opens the code form without sending a code, which a rate limit could refuse. */
export function ReceivedCodeLink({ contact, onOpenCodeForm }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      isCompact
      label={t('auth.haveCode')}
      disabled={!contact.trim()}
      onPress={() => onOpenCodeForm({ contact: contact.trim(), resendAfterSeconds: 0 })}
    />
  );
}
