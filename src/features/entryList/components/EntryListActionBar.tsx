import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntrySummary } from '@/core/api/types';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';
import { getAssociationDate } from '@/shared/formatting/dates';

type Props = { eventId: string; summary: EntrySummary };

/** An organizer's next step is check-in, and a club admin's is the queue of undecided entries. */
export function EntryListActionBar({ eventId, summary }: Props): ReactElement | null {
  const { t } = useTranslation();

  if (summary.isOrganizer) {
    if (summary.countsByStatus.confirmed === 0 || summary.event.endDate < getAssociationDate()) return null;
    return (
      <ActionBar>
        <Button
          icon={ScanLine}
          label={t('entryList.scanPass')}
          onPress={() => router.push(`/events/${eventId}/check-in`)}
        />
      </ActionBar>
    );
  }

  const club = summary.clubs.find(({ undecidedCount }) => undecidedCount > 0);
  if (!club) return null;
  return (
    <ActionBar hint={summary.clubs.length > 1 ? club.name : undefined}>
      <Button
        icon={ClipboardCheck}
        label={t('entryList.decide', { count: club.undecidedCount })}
        onPress={() => router.push(`/clubs/${club.id}/console?tab=entries`)}
      />
    </ActionBar>
  );
}
