import { router } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';

/** Opens the audit records of an entry, skater, club, district, event, circular or user. For that record's staff. */
export function StaffActionsRow({ recordId }: { recordId: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <ListGroup>
      <ListRow
        icon={ScrollText}
        title={t('audit.history.title')}
        subtitle={t('manage.association.auditHint')}
        onPress={() => router.push(`/staff-actions/${recordId}`)}
      />
    </ListGroup>
  );
}
