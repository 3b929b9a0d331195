import type { ReactElement } from 'react';

import { useConfigQuery } from '@/core/api/referenceQueries';
import { useEventQuery } from '@/features/events';
import { useOwnSkatersQuery } from '@/features/skaters';

import { useOwnEntriesQuery } from '../api';

/**
 * Keeps what a family needs at the rink saved and current: its skaters, its upcoming entries and their events. It
 * renders nothing, and is mounted outside the screens, so that its queries stay active whichever screen is shown.
 */
export function OfflineEntrySync(): ReactElement[] {
  const { data: entries = [] } = useOwnEntriesQuery('upcoming');
  useOwnSkatersQuery();
  // A receipt contains the association's name.
  useConfigQuery();

  const eventIds = new Set(entries.map((entry) => entry.eventId));
  return [...eventIds].map((eventId) => <EventSync key={eventId} eventId={eventId} />);
}

function EventSync({ eventId }: { eventId: string }): null {
  useEventQuery(eventId);
  return null;
}
