import { router } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findCurrentRow, RecordSheet } from '@/core/components/RecordSheet';
import type { Club, Member } from '@/core/api/types';
import { PagedList } from '@/core/components/PagedList';
import { RosterExportRow } from '@/features/entryList';
import { EmptyListMessage } from '@/shared/components/EmptyListMessage';
import { ListGroup } from '@/shared/components/ListGroup';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeading } from '@/shared/components/SectionHeading';

import { MemberRow } from './MemberRow';
import { RemovalSheet } from './RemovalSheet';
import { type ClubListFilters, useRosterQuery } from '../api';

type Props = ClubListFilters & { club: Club | undefined; canRemove: boolean };

export function Roster({ clubId, search, club, canRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useRosterQuery({ clubId, search });
  const [isEditing, setIsEditing] = useState(false);
  const [memberToRemove, setMemberToRemove] = useState<Member>();
  const closeSheet = (): void => setMemberToRemove(undefined);
  const editAction = {
    label: t(isEditing ? 'common.done' : 'common.edit'),
    onPress: () => setIsEditing(!isEditing),
  };
  const heading =
    search || !club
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
        <RecordSheet record={findCurrentRow(query.data, memberToRemove)} notice={{ title: memberToRemove.fullName, message: t('approvals.removal.notMember') }} onClose={closeSheet}>
{(member) => <RemovalSheet member={member} onClose={closeSheet} />}</RecordSheet>
      )}
    </>
  );
}
