import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { ResultBanner, type ResultType } from './ResultBanner';

type Props = { type: ResultType; message: string; onClose: () => void };

/** The result of a code that identifies no entry of this event. */
export function RefusalResult({ type, message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <ResultBanner type={type} message={message} />
      </ScrollContent>
      <ActionBar>
        <Button label={t('checkIn.scanAgain')} onPress={onClose} />
      </ActionBar>
    </>
  );
}
