import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { shareCsv } from '@/core/api/shareCsv';

import { ExportRow } from './ExportRow';

export function RosterExportRow({ club }: { club: { id: string; name: string } }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      shareCsv(`${t('approvals.roster.tab')} ${club.name}`, (apiClient, binaryResponse) =>
        apiClient.GET('/clubs/{clubId}/members.csv', {
          params: { path: { clubId: club.id } },
          ...binaryResponse,
        }),
      ),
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
