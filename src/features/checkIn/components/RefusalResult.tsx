import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { ButtonRow } from '@/shared/components/ButtonRow';
import { ScrollContent } from '@/shared/components/ScrollContent';

import { ResultBanner, type ResultType } from './ResultBanner';

type Props = { type: ResultType; message: string; onOpenSearch: () => void; onClose: () => void };

/** The result of a code that identifies no entry of this event. */
export function RefusalResult({ type, message, onOpenSearch, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <ResultBanner type={type} message={message} />
      </ScrollContent>
      <ActionBar>
        <ButtonRow>
          <Button variant="secondary" label={t('checkIn.camera.searchInstead')} onPress={onOpenSearch} />
          <Button label={t('checkIn.scanAgain')} onPress={onClose} />
        </ButtonRow>
      </ActionBar>
    </>
  );
}
