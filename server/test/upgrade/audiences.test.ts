import { readFileSync } from 'node:fs';

import { beforeEach, describe, expect, it } from 'vitest';

import { createClient } from '../support/api.js';
import {
  CHAMPIONSHIP_ID,
  getBody,
  listItems,
  parentClient,
  stateAdminClient,
  upgradeReleasedDatabase,
} from './releasedDatabase.js';

const CANCELLED_EVENT = readFileSync(new URL('cancelledEvent.sql', import.meta.url), 'utf8');

const withdrawnClient = createClient({ token: 'withdrawn-token' });
const reenteredClient = createClient({ token: 'reentered-token' });

describe('an event that the release cancelled', () => {
  beforeEach(() => upgradeReleasedDatabase(CANCELLED_EVENT));

  it('counts and exports the entries that were active', async () => {
    const { countsByStatus } = await getBody(stateAdminClient, `/events/${CHAMPIONSHIP_ID}/entry-counts`);
    const { text } = await stateAdminClient.get(
      `/events/${CHAMPIONSHIP_ID}/entries.csv?categoryCode=12-male-1`,
    );

    expect(countsByStatus.cancelled).toBe(4);
    expect(text.match(/Om Angadi|Deleted skater/g)).toEqual(['Om Angadi']);
  });

  it('leaves one fitting notification per skater', async () => {
    expect(await listItems(reenteredClient, '/notifications')).toMatchObject([{ type: 'entry_cancelled' }]);
    expect(await listItems(withdrawnClient, '/notifications')).toMatchObject([
      { type: 'event_cancelled', targetType: 'event', targetId: CHAMPIONSHIP_ID },
    ]);
  });

  it('keeps its announcements for their recipients and for later entrants', async () => {
    const url = `/circulars?eventId=${CHAMPIONSHIP_ID}`;

    expect(await listItems(withdrawnClient, url)).toMatchObject([{ title: 'Before' }]);
    expect(await listItems(reenteredClient, url)).toMatchObject([{ title: 'After' }, { title: 'Before' }]);
  });
});

it('shows the title of a circular that the release corrected in the inbox', async () => {
  await upgradeReleasedDatabase(
    `UPDATE circulars SET title = 'Corrected title', corrected_at = published_at`,
  );

  expect((await listItems(parentClient, '/notifications'))[0].body).toBe('Corrected title');
});

it('neither lists nor counts a circular that the release retracted', async () => {
  await upgradeReleasedDatabase('UPDATE circulars SET retracted_at = published_at');

  expect(await listItems(parentClient, '/notifications')).toMatchObject([
    { type: 'entry_confirmed' },
    { type: 'membership_approved' },
  ]);
  expect(await getBody(parentClient, '/notifications/unread-count')).toEqual({ unreadCount: 0 });
});
