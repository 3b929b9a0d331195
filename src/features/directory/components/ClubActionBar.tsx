import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, Skater } from '@/core/api/types';
import { hasActiveMembership } from '@/features/skaters';
import { ActionBar } from '@/shared/components/ActionBar';
import { Button } from '@/shared/components/Button';

import { JoinRequestSheet } from './JoinRequestSheet';
import { buildApplicationValues } from '../applicationValues';

type Props = { club: Club; ownSkaters: Skater[]; initialSkaterId: string | undefined };

/** The next step for this club. There is none when every skater has joined or the club takes no members. */
export function ClubActionBar({ club, ownSkaters, initialSkaterId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const joinableSkaters = ownSkaters.filter(
    (skater) => skater.clubId !== club.id || !hasActiveMembership(skater),
  );

  if (club.status === 'rejected') {
    return (
      <ActionBar>
        <Button
          requiresConnection
          label={t('directory.club.applyAgain')}
          onPress={() => router.push({ pathname: '/clubs/new', params: buildApplicationValues(club) })}
        />
      </ActionBar>
    );
  }
  if (club.status !== 'approved') return null;
  if (ownSkaters.length === 0) {
    return (
      <ActionBar hint={t('directory.join.needsSkater')}>
        <Button
          requiresConnection
          label={t('skaters.add')}
          onPress={() => router.push(`/skaters/new?clubId=${club.id}`)}
        />
      </ActionBar>
    );
  }
  if (joinableSkaters.length === 0) return null;

  return (
    <ActionBar>
      <Button requiresConnection label={t('directory.join.action')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <JoinRequestSheet
          club={club}
          skaters={joinableSkaters}
          initialSkaterId={initialSkaterId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ActionBar>
  );
}
