import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubRemindersRow } from '@/features/approvals';
import { ClubEntryListsRow } from '@/features/entryList';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { TitledSection } from '@/shared/components/SectionHeading';

export function ClubSection({ clubId, clubName }: { clubId: string; clubName: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <TitledSection title={clubName}>
      <ListGroup>
        <ListRow
          icon={ClipboardCheck}
          title={t('manage.club.approvals')}
          subtitle={t('manage.club.approvalsHint')}
          onPress={() => router.push(`/clubs/${clubId}/console?tab=entries`)}
        />
        <ClubEntryListsRow clubId={clubId} />
        <ClubRemindersRow clubId={clubId} />
        <ListRow
          icon={Users}
          title={t('manage.club.roster')}
          subtitle={t('manage.club.rosterHint')}
          onPress={() => router.push(`/clubs/${clubId}/console?tab=roster`)}
        />
        <ListRow
          icon={FileSpreadsheet}
          title={t('imports.skaters.title')}
          subtitle={t('imports.skaters.hint')}
          onPress={() => router.push(`/imports/skaters?clubId=${clubId}`)}
        />
        <ListRow
          icon={Phone}
          title={t('manage.contactDetails')}
          subtitle={t('manage.club.contactHint')}
          onPress={() => router.push(`/clubs/${clubId}/contact`)}
        />
      </ListGroup>
    </TitledSection>
  );
}
