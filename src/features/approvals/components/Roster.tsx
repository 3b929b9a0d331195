import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, Member } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import { RosterExportRow } from '@/features/entryList';
import { DeleteSkaterSheet } from '@/features/skaters';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { SelectionMark } from '@/shared/components/SelectionMark';

import { MemberRow } from './MemberRow';
import { RemovalSheet } from './RemovalSheet';
import { type ClubListFilters, useRosterQuery } from '../api';

type Props = ClubListFilters & { club: Club | undefined; canRemove: boolean };

export function Roster({ clubId, search, club, canRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const [isUnclaimedOnly, setIsUnclaimedOnly] = useState(false);
  const hasUnclaimedMembers = Boolean(
    useRosterQuery({ clubId, search: undefined }, 'unclaimed').data?.length,
  );
  // A search covers every member, because the filter's row is hidden meanwhile.
  const isFiltered = isUnclaimedOnly && hasUnclaimedMembers && !search;
  const query = useRosterQuery({ clubId, search }, isFiltered ? 'unclaimed' : 'all');
  const [isEditing, setIsEditing] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<Member>();
  const closeSheet = (): void => setMemberToRemove(undefined);
  const editAction = {
    label: t(isEditing ? 'common.done' : 'common.edit'),
    onPress: () => setIsEditing(!isEditing),
  };
  const heading =
    search || isFiltered || !club
      ? t('approvals.roster.heading')
      : t('approvals.roster.memberCount', { count: club.memberCount });
  const renderMember = useCallback(
    (member: Member) => (
      <MemberRow member={member} onRemove={isEditing ? () => setMemberToRemove(member) : undefined} />
    ),
    [isEditing],
  );

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        placeholder="rows"
        search={search}
        header={
          !search && (
            <ListGroup>
              <ListRow
                icon={Contact}
                title={t('approvals.contact.title')}
                subtitle={t('approvals.contact.summary')}
                onPress={() => router.push(`/clubs/${clubId}/contact`)}
              />
              {club && club.memberCount > 0 && <RosterExportRow club={club} />}
              {club?.status === 'approved' && (
                <ListRow
                  icon={UserRoundPlus}
                  requiresConnection
                  title={t('claims.addMember.title')}
                  subtitle={t('claims.addMember.hint')}
                  onPress={() => router.push(`/clubs/${clubId}/add-member`)}
                />
              )}
              {hasUnclaimedMembers && (
                <ListRow
                  role="checkbox"
                  aria-checked={isFiltered}
                  icon={Hourglass}
                  title={t('claims.unclaimed.filter')}
                  subtitle={t('claims.unclaimed.filterHint')}
                  accessory={<SelectionMark isSelected={isFiltered} />}
                  onPress={() => setIsUnclaimedOnly(!isFiltered)}
                />
              )}
            </ListGroup>
          )
        }
        getSectionKey={() => clubId}
        renderSectionHeading={() => (
          <SectionHeading title={heading} action={canRemove ? editAction : undefined} />
        )}
        renderItem={renderMember}
        emptyMessage={
          <EmptyListMessage
            icon={UsersRound}
            title={t('approvals.roster.empty.title')}
            message={t('approvals.roster.empty.message')}
          />
        }
      />
      {memberToRemove && (
        <RecordSheet
          record={findCurrentRow(query.data, memberToRemove)}
          notice={{ title: memberToRemove.fullName, message: t('approvals.removal.notMember') }}
          onClose={closeSheet}
        >
          {(member) =>
            member.isClaimed ? (
              <RemovalSheet member={member} onClose={closeSheet} />
            ) : (
              <DeleteSkaterSheet skater={member} onClose={closeSheet} />
            )
          }
        </RecordSheet>
      )}
    </>
  );
}
