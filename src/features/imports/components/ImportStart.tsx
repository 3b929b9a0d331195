import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/core/api/queryClient';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { InlineAlert } from '@/shared/components/InlineAlert';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Typography } from '@/shared/components/Typography';

import { PastImportsSection } from './PastImportsSection';
import { type ImportTarget, shareTemplate } from '../api';
import type { ImportState } from '../hooks/useImport';

type Props = { target: ImportTarget; state: ImportState };

export function ImportStart({ target: { type, clubId }, state }: Props): ReactElement {
  const { t } = useTranslation();
  const template = useMutation({ mutationFn: () => shareTemplate(type, t(`imports.${type}.title`)) });

  return (
    <>
      <ScrollContent>
        <Typography color="secondaryText">{t('imports.introduction')}</Typography>
        <ListGroup>
          <ListRow
            icon={ListChecks}
            title={t('imports.requiredColumns')}
            subtitle={t(clubId ? 'imports.skaters.requiredInClub' : `imports.${type}.required`)}
          />
          <ListRow
            icon={ListPlus}
            title={t('imports.optionalColumns')}
            subtitle={t(`imports.${type}.optional`)}
          />
          <ListRow
            icon={Download}
            title={t('imports.template.title')}
            subtitle={t('imports.template.hint')}
            requiresConnection
            disabled={template.isPending}
            onPress={() => template.mutate()}
          />
        </ListGroup>
        {type === 'skaters' && <PastImportsSection />}
      </ScrollContent>
      <ActionBar hint={t('imports.limits')}>
        {state.readError && <InlineAlert message={getErrorMessage(state.readError)} />}
        <Button
          icon={FileSpreadsheet}
          label={t('imports.chooseFile')}
          requiresConnection
          onPress={state.chooseFile}
        />
      </ActionBar>
    </>
  );
}
