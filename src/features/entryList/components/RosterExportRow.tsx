import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from './ExportRow';
import { shareRosterCsv } from '../api';

export function RosterExportRow({ club }: { club: { id: string; name: string } }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => shareRosterCsv(club),
  });

  return (
    <ExportRow
      icon={FileSpreadsheet}
      title={t('entryList.exports.roster')}
      subtitle={t('entryList.exports.rosterSummary')}
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
